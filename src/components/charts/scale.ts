import Big from 'big.js';
import { t } from 'i18next';

import type { ColorName } from '../../constants/theme';
import {
  findCompactUnit,
  formatMoney,
  getCurrencySymbol,
  groupDigits,
  MINUS_SIGN,
} from '../../utils/money';

export interface ChartBar {
  key: string;
  label: string;
  /** A decimal string. Null is drawn as a gap, never as zero. */
  value: string | null;
  color?: ColorName;
  /** Replaces `label` for screen readers, when `label` is abbreviated or `color` has a meaning. */
  accessibilityLabel?: string;
}

/** Positions are fractions of the axis, from 0 at its lowest value to 1 at its highest. */
export interface Scale {
  zeroPosition: number;
  getExtent: (value: string) => { start: number; length: number };
}

// Keeps a small non-zero value visible.
const MIN_BAR_LENGTH = 0.015;

/** The axis always includes zero. Floats are exact enough here, because they only place shapes. */
export function createScale(bars: ChartBar[]): Scale {
  const values = bars.map(bar => Number(bar.value ?? 0));
  const minimum = Math.min(0, ...values);
  const span = Math.max(0, ...values) - minimum || 1;
  const zeroPosition = -minimum / span;
  return {
    zeroPosition,
    getExtent: text => {
      const value = Number(text);
      const length =
        value === 0 ? 0 : Math.max(Math.abs(value) / span, MIN_BAR_LENGTH);
      const start = value < 0 ? zeroPosition - length : zeroPosition;
      return { start: Math.min(Math.max(start, 0), 1 - length), length };
    },
  };
}

function findChartUnit(bars: ChartBar[], currency: string) {
  const largest = bars.reduce((maximum, bar) => {
    const magnitude = Big(bar.value ?? 0).abs();
    return magnitude.gt(maximum) ? magnitude : maximum;
  }, Big(0));
  return findCompactUnit(largest, currency);
}

/** Names the unit that all value labels of a chart share: "₹ lakh", or only the symbol. */
export function formatChartUnit(bars: ChartBar[], currency: string): string {
  const unit = findChartUnit(bars, currency);
  const symbol = getCurrencySymbol(currency);
  return unit ? t(`charts.units.${unit.name}`, { symbol }) : symbol;
}

/** Returns a function that formats a value in the unit of `formatChartUnit`. */
export function createValueFormatter(
  bars: ChartBar[],
  currency: string,
  isSigned: boolean,
): (value: string | null) => string {
  const unit = findChartUnit(bars, currency);
  const decimalPlaces = unit ? 2 : 0;
  return value => {
    if (value === null) {
      return '—';
    }
    const amount = Big(value);
    const digits = amount
      .abs()
      .div(unit?.size ?? 1)
      .toFixed(decimalPlaces)
      .replace(/^\d+/, whole => groupDigits(whole, currency));
    const positivePrefix = isSigned && amount.gt(0) ? '+' : '';
    return (amount.lt(0) ? MINUS_SIGN : positivePrefix) + digits;
  };
}

/** The text alternative of a bar, with its exact amount. */
export function describeBar(
  bar: ChartBar,
  currency: string,
  isSigned: boolean,
): string {
  return t('charts.barLabel', {
    label: bar.accessibilityLabel ?? bar.label,
    value:
      bar.value === null
        ? t('charts.noData')
        : formatMoney(bar.value, currency, { isSigned }),
  });
}

export function formatFraction(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}
