// Amounts are decimal strings. They are formatted with big.js because Hermes's
// Intl.NumberFormat converts them to doubles and has no compact notation on iOS.
import Big from 'big.js';
import { t } from 'i18next';

export const MINUS_SIGN = '−';

/** `exact` is ₹20,82,512.40, `whole` is ₹20,82,512 and `compact` is ₹20.83 L. */
export type MoneyPrecision = 'exact' | 'whole' | 'compact';

export interface MoneyFormat {
  precision?: MoneyPrecision;
  /** Prefixes a positive amount with "+". */
  isSigned?: boolean;
}

interface CompactUnit {
  name: 'lakh' | 'crore' | 'thousand' | 'million' | 'billion';
  size: string;
}

const INDIAN_UNITS: CompactUnit[] = [
  { name: 'lakh', size: '1e5' },
  { name: 'crore', size: '1e7' },
];

const INTERNATIONAL_UNITS: CompactUnit[] = [
  { name: 'thousand', size: '1e3' },
  { name: 'million', size: '1e6' },
  { name: 'billion', size: '1e9' },
];

// CLDR's English symbols, which the server also uses in generated text.
const CURRENCY_SYMBOLS: Partial<Record<string, string>> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  ILS: '₪',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  PHP: '₱',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** Inserts separators into unsigned integer digits: 12,34,567 for INR, otherwise 1,234,567. */
export function groupDigits(digits: string, currency: string): string {
  const separatorPositions =
    currency === 'INR' ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return digits.replace(separatorPositions, ',');
}

/** Returns the largest unit that `amount` reaches, or undefined below the smallest one. */
export function findCompactUnit(
  amount: Big.BigSource,
  currency: string,
): CompactUnit | undefined {
  const magnitude = Big(amount).abs();
  let largestUnit: CompactUnit | undefined;
  for (const unit of currency === 'INR' ? INDIAN_UNITS : INTERNATIONAL_UNITS) {
    // Compares the value as displayed, so that 99.999 L becomes 1.00 Cr and not 100.00 L.
    const displayedValue = largestUnit
      ? magnitude.div(largestUnit.size).round(2).times(largestUnit.size)
      : magnitude.round();
    if (displayedValue.gte(unit.size)) {
      largestUnit = unit;
    }
  }
  return largestUnit;
}

export function formatMoney(
  amount: Big.BigSource,
  currency: string,
  { precision = 'exact', isSigned = false }: MoneyFormat = {},
): string {
  const unit =
    precision === 'compact' ? findCompactUnit(amount, currency) : undefined;
  const decimalPlaces = precision === 'exact' || unit ? 2 : 0;
  const rounded = Big(amount)
    .div(unit?.size ?? 1)
    .round(decimalPlaces, Big.roundHalfUp);
  const symbol = getCurrencySymbol(currency);
  const text =
    getSignPrefix(rounded, isSigned) +
    (symbol === currency ? `${symbol} ` : symbol) +
    formatMagnitude(rounded, decimalPlaces, currency);
  return unit ? t(`common.compactUnits.${unit.name}`, { amount: text }) : text;
}

/** Formats a value that is already in percent, to one decimal place: "4.46" is 4.5%. `currency` selects the grouping. */
export function formatPercent(
  percent: Big.BigSource,
  currency: string,
): string {
  const rounded = Big(percent).round(1, Big.roundHalfUp);
  const [integerDigits = '', decimalDigit] = rounded
    .abs()
    .toFixed(1)
    .split('.');
  return `${getSignPrefix(rounded, false)}${groupDigits(integerDigits, currency)}.${decimalDigit}%`;
}

export function isZeroAmount(amount: Big.BigSource): boolean {
  return Big(amount).eq(0);
}

function getSignPrefix(value: Big, isSigned: boolean): string {
  if (value.lt(0)) {
    return MINUS_SIGN;
  }
  return isSigned && value.gt(0) ? '+' : '';
}

function formatMagnitude(
  value: Big,
  decimalPlaces: number,
  currency: string,
): string {
  return value
    .abs()
    .toFixed(decimalPlaces)
    .replace(/^\d+/, digits => groupDigits(digits, currency));
}
