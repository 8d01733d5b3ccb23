// `fiscalYear` is the calendar year in which the fiscal year starts and `period` is the
// fiscal month. `startMonth` is the company's fiscalYearStartMonth, from 1 to 12.
import { addMonths, format, parseISO } from 'date-fns';
import { t } from 'i18next';

import type { Schemas } from '../api/types';

type FiscalPeriod = Schemas['FiscalPeriod'];

const MONTH_PATTERNS = {
  iso: 'yyyy-MM',
  short: 'MMM',
  long: 'MMMM',
  shortWithYear: 'MMM yyyy',
  longWithYear: 'MMMM yyyy',
};

/** Returns a negative number when `left` is earlier than `right`, and 0 for the same period. */
export function comparePeriods(
  left: FiscalPeriod,
  right: FiscalPeriod,
): number {
  return left.fiscalYear - right.fiscalYear || left.period - right.period;
}

/** Returns "Dec 2026" by default. */
export function formatPeriod(
  { fiscalYear, period }: FiscalPeriod,
  startMonth: number,
  style: keyof typeof MONTH_PATTERNS = 'shortWithYear',
): string {
  const yearStart = new Date(fiscalYear, startMonth - 1, 1);
  return format(addMonths(yearStart, period - 1), MONTH_PATTERNS[style]);
}

/** Returns the month's name, such as "December", which is the same in every fiscal year. */
export function formatPeriodName(period: number, startMonth: number): string {
  return formatPeriod({ fiscalYear: 2000, period }, startMonth, 'long');
}

/** Returns "FY 2026-27", or "FY 2026" for a year that starts in January. */
export function formatFiscalYear(
  fiscalYear: number,
  startMonth: number,
): string {
  const endYear = String(fiscalYear + 1).slice(-2);
  const years = startMonth === 1 ? `${fiscalYear}` : `${fiscalYear}-${endYear}`;
  return t('common.fiscalYear', { years });
}

/** Formats an ISO 8601 timestamp in the device's time zone: "5 Jan 2027, 14:30". */
export function formatTimestamp(timestamp: string): string {
  return format(new Date(timestamp), 'd MMM yyyy, HH:mm');
}

/** Formats an ISO 8601 date: "31 Dec 2026". */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the period's last day as an ISO 8601 date. */
export function getPeriodEndDate(
  { fiscalYear, period }: FiscalPeriod,
  startMonth: number,
): string {
  // Day 0 of a month is the last day of the month before it.
  return formatIsoDate(new Date(fiscalYear, startMonth - 1 + period, 0));
}
