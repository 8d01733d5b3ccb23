// The text of an amount field is a possibly incomplete amount with grouped digits and a period
// as its decimal separator, such as "-1,20,000.5", or pasted text that could not be parsed.
import Big from 'big.js';

import { groupDigits } from './money';

interface AmountInputState {
  text: string;
  /** The period was typed as a comma: some locales' decimal key, or a typed group separator. */
  isDecimalFromComma: boolean;
}

/** The limits of the server's NUMERIC(18,2). */
const PARTIAL_AMOUNT = /^-?\d{0,16}(\.\d{0,2})?$/;

const CURRENCY_AFFIX =
  /^(?:[A-Z]{0,3}[$₹€£¥]|[Rr]s\.?|[A-Z]{3})|(?:[$₹€£¥]|\/-)$/g;
const NEGATIVE_NOTATION = /^\((.*)\)$|^-(.*)$|^(.*)-$/;
const PERIOD_DECIMAL_NUMBER =
  /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/;
const COMMA_DECIMAL_NUMBER = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/;

/**
 * Parses an amount as statements and spreadsheets print it: "₹ 1,20,000.50", "(1,200.00)",
 * "1200-" or "1.234,56". Returns a decimal string, or null for anything ambiguous, such as
 * "1.234" or "12 Cr" (crore or credit).
 */
export function parseAmount(text: string): string | null {
  const signedText = text
    .trim()
    // Tabs and line breaks stay: they separate several spreadsheet cells.
    .replace(/[ \u00a0\u202f]/g, '')
    .replace(/[−–]/g, '-')
    .replace(CURRENCY_AFFIX, '');
  const negativeMatch = NEGATIVE_NOTATION.exec(signedText);
  const number = negativeMatch
    ? negativeMatch.slice(1).join('').replace(CURRENCY_AFFIX, '')
    : signedText;
  const [, integerPart = '', fraction = ''] =
    PERIOD_DECIMAL_NUMBER.exec(number) ??
    COMMA_DECIMAL_NUMBER.exec(number) ??
    [];
  if (integerPart === '' && fraction === '') {
    return null;
  }
  const magnitude = Big(`0${integerPart.replace(/\D/g, '')}.${fraction}0`);
  const amount = (negativeMatch ? magnitude.neg() : magnitude).toFixed(2);
  return PARTIAL_AMOUNT.test(amount) ? amount : null;
}

/**
 * Groups the digits of a possibly incomplete decimal string. Leading zeros stay, ungrouped,
 * so that the first digit of 1,000 can be deleted and retyped.
 */
export function formatAmountInput(amount: string, currency: string): string {
  return amount.replace(
    /^(-?)([1-9]\d*)/,
    (_match, sign: string, digits: string) =>
      sign + groupDigits(digits, currency),
  );
}

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

/**
 * A phone drops the formatted `text` when the next keystroke is faster than JavaScript, and reports
 * `nextText` as an edit of the unformatted `reportedText`. Returns that edit as one of `text`.
 */
export function rebaseKeystroke(
  reportedText: string,
  nextText: string,
  text: string,
): string {
  if (nextText === text || getLastKey(text, nextText) !== null) {
    return nextText;
  }
  const key = getLastKey(reportedText, nextText);
  if (key === null) {
    return nextText;
  }
  return key === 'Backspace' ? text.slice(0, -1) : text + key;
}

/** Returns the key that changes `before` to `after` at its end, or null for any other edit. */
function getLastKey(before: string, after: string): string | null {
  if (after !== '' && after.slice(0, -1) === before) {
    return after.slice(-1);
  }
  return before !== '' && before.slice(0, -1) === after ? 'Backspace' : null;
}

/** Returns the field's state after its text changed to `nextText` by a keystroke or a paste. */
export function applyAmountEdit(
  previous: AmountInputState,
  nextText: string,
  currency: string,
): AmountInputState {
  const { prefix, removed, inserted, suffix } = findEdit(
    previous.text,
    nextText,
  );
  const wasParsable =
    previous.text === formatPartialAmount(previous.text, currency);
  const isReplacement =
    inserted.length > 1 || (inserted !== '' && removed.length > 1);
  if (isReplacement || !wasParsable) {
    const amount = parseAmount(nextText);
    if (amount !== null) {
      // Without ".00", the next keystroke continues the integer part.
      return {
        text: formatAmountInput(amount.replace(/\.00$/, ''), currency),
        isDecimalFromComma: false,
      };
    }
    if (!wasParsable || !/^(\d+|.)$/.test(inserted)) {
      return { text: nextText, isDecimalFromComma: false };
    }
  }
  if (inserted === '-' && removed === '') {
    return { ...previous, text: toggleSign(previous.text) };
  }

  // A backspace over a group separator deletes the digit before it.
  const keptPrefix =
    removed === ',' && inserted === '' ? prefix.slice(0, -1) : prefix;
  const editedText = keptPrefix + (inserted === ',' ? '.' : inserted) + suffix;
  // A third decimal or a second separator shows that the earlier comma grouped digits.
  const wasGroupSeparator =
    previous.isDecimalFromComma && /\.(\d{3}|\d{2}\.)$/.test(editedText);
  const text = formatPartialAmount(
    wasGroupSeparator ? editedText.replace('.', '') : editedText,
    currency,
  );
  if (text === null) {
    return previous;
  }
  const keepsComma =
    previous.isDecimalFromComma && !wasGroupSeparator && text.includes('.');
  return { text, isDecimalFromComma: inserted === ',' || keepsComma };
}

function formatPartialAmount(text: string, currency: string): string | null {
  const amount = text.replace(/,/g, '');
  return PARTIAL_AMOUNT.test(amount)
    ? formatAmountInput(amount, currency)
    : null;
}

function findEdit(before: string, after: string) {
  const commonLength = Math.min(before.length, after.length);
  let start = 0;
  while (start < commonLength && before[start] === after[start]) {
    start += 1;
  }
  let suffixLength = 0;
  while (
    suffixLength < commonLength - start &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    prefix: after.slice(0, start),
    removed: before.slice(start, before.length - suffixLength),
    inserted: after.slice(start, after.length - suffixLength),
    suffix: after.slice(after.length - suffixLength),
  };
}
