// `fiscalYear` is the calendar year in which the fiscal year starts and `period` is the
// fiscal month. `startMonth` is the company's fiscalYearStartMonth, from 1 to 12.
import { addMonths, format } from 'date-fns';
import { t } from 'i18next';

import type { components } from '../api/schema';

export type FiscalPeriod = components['schemas']['FiscalPeriod'];

const PERIODS_PER_YEAR = 12;

const MONTH_PATTERNS = {
  short: 'MMM',
  long: 'MMMM',
  shortWithYear: 'MMM yyyy',
  longWithYear: 'MMMM yyyy',
};

export function isSamePeriod(left: FiscalPeriod, right: FiscalPeriod): boolean {
  return left.fiscalYear === right.fiscalYear && left.period === right.period;
}

export function addPeriods(
  { fiscalYear, period }: FiscalPeriod,
  periodCount: number,
): FiscalPeriod {
  const index = fiscalYear * PERIODS_PER_YEAR + period - 1 + periodCount;
  return {
    fiscalYear: Math.floor(index / PERIODS_PER_YEAR),
    period: (index % PERIODS_PER_YEAR) + 1,
  };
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
