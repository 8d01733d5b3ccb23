import '../../src/i18n';

import { formatMoney, formatPercent } from '../../src/utils/money';

test.each([
  ['999.5', 'INR', '₹999.50'],
  ['1000', 'INR', '₹1,000.00'],
  ['1234567', 'INR', '₹12,34,567.00'],
  ['99999999999.99', 'INR', '₹99,99,99,99,999.99'],
  ['1234567', 'USD', '$1,234,567.00'],
  ['-1234567.5', 'USD', '−$1,234,567.50'],
  ['1200', 'AED', 'AED 1,200.00'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test('keeps the digits that a double would lose', () => {
  expect(formatMoney('9999999999999999.99', 'USD')).toBe(
    '$9,999,999,999,999,999.99',
  );
});

test.each([
  ['2082512.49', '₹20,82,512'],
  ['2082512.50', '₹20,82,513'],
  ['-0.50', '−₹1'],
  ['-0.49', '₹0'],
])('rounds %s half up to %s', (amount, expected) => {
  expect(formatMoney(amount, 'INR', { precision: 'whole' })).toBe(expected);
});

test.each([
  ['99999.49', 'INR', '₹99,999'],
  ['99999.50', 'INR', '₹1.00 L'],
  ['-1291533', 'INR', '−₹12.92 L'],
  ['9999499', 'INR', '₹99.99 L'],
  ['9999500', 'INR', '₹1.00 Cr'],
  ['99999999999.99', 'INR', '₹10,000.00 Cr'],
  ['1250', 'USD', '$1.25K'],
  ['999995', 'USD', '$1.00M'],
  ['2500000000', 'USD', '$2.50B'],
])('abbreviates %s %s to %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency, { precision: 'compact' })).toBe(
    expected,
  );
});

test.each([
  ['5', '+₹5.00'],
  ['-5', '−₹5.00'],
  ['0.00', '₹0.00'],
])('signs %s as %s', (amount, expected) => {
  expect(formatMoney(amount, 'INR', { isSigned: true })).toBe(expected);
});

test.each([
  ['4.45', '4.5%'],
  ['-9.64', '−9.6%'],
  ['-0.04', '0.0%'],
])('formats the percentage %s as %s', (percent, expected) => {
  expect(formatPercent(percent, 'INR')).toBe(expected);
});

test('a large percentage is grouped like the amounts beside it', () => {
  expect(formatPercent('123456.78', 'INR')).toBe('1,23,456.8%');
});
