import {
  applyAmountEdit,
  parseAmount,
  rebaseKeystroke,
} from '../../src/utils/amountInput';

function typeKeys(keys: string, currency = 'INR') {
  let state = { text: '', isDecimalFromComma: false };
  for (const key of keys) {
    state = applyAmountEdit(state, state.text + key, currency);
  }
  return state.text;
}

function editText(text: string, nextText: string) {
  return applyAmountEdit({ text, isDecimalFromComma: false }, nextText, 'INR')
    .text;
}

describe('parseAmount', () => {
  test.each([
    ['1,20,000.5', '120000.50'],
    ['₹ 1,20,000.50', '120000.50'],
    ['Rs. 1,200/-', '1200.00'],
    ['USD 1,234,567', '1234567.00'],
    ['1 234,56 €', '1234.56'],
    ['1.234,56', '1234.56'],
    ['12,50', '12.50'],
    ['.5', '0.50'],
    ['5.', '5.00'],
    ['007', '7.00'],
    ['(1,200.00)', '-1200.00'],
    ['($1,200.00)', '-1200.00'],
    ['1200-', '-1200.00'],
    ['−₹1,200.00', '-1200.00'],
    ['$-1,200.00', '-1200.00'],
    ['-0', '0.00'],
    ['1,200.00\n', '1200.00'],
    ['9999999999999999.99', '9999999999999999.99'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    '',
    '-',
    '.',
    'abc',
    '1.234',
    '0,123',
    '12,3456',
    '12 Cr',
    '1,200.00 DR',
    '1.2 L',
    '1e5',
    '--5',
    '100\t200',
    '100\n200',
    '10000000000000000',
  ])('rejects %j', text => {
    expect(parseAmount(text)).toBeNull();
  });
});

describe('typing', () => {
  test.each([
    ['INR', '12,34,567.5'],
    ['USD', '1,234,567.5'],
  ])('groups the digits of %s as %s', (currency, expected) => {
    expect(typeKeys('1234567.5', currency)).toBe(expected);
  });

  test('a comma key starts the decimals', () => {
    expect(typeKeys('1234,56')).toBe('1,234.56');
  });

  test.each([
    ['1,20,000.50', '1,20,000.50'],
    ['1,234,567', '12,34,567'],
    ['1,234', '1,234'],
  ])('the group separators typed in %s are not decimals', (keys, expected) => {
    expect(typeKeys(keys)).toBe(expected);
  });

  test('a third decimal is ignored', () => {
    expect(typeKeys('1.505')).toBe('1.50');
  });

  test('a letter is ignored', () => {
    expect(typeKeys('12a3')).toBe('123');
  });

  test('a minus key changes the sign from any position', () => {
    expect(typeKeys('1200-')).toBe('-1,200');
  });

  test('a backspace regroups the digits', () => {
    expect(editText('1,234', '1,23')).toBe('123');
  });

  test('a backspace over a separator deletes the digit before it', () => {
    expect(editText('12,345', '12345')).toBe('1,345');
  });

  test('deleting the first digit keeps the zeros', () => {
    expect(editText('1,000', ',000')).toBe('000');
  });

  test('a digit typed over the selected text starts a new amount', () => {
    expect(editText('1,200.00', '5')).toBe('5');
  });
});

describe('typing faster than the field is formatted', () => {
  test('a second backspace does not turn a group separator into decimals', () => {
    expect(editText('123', rebaseKeystroke('1,23', '1,2', '123'))).toBe('12');
  });

  test('a second digit extends the amount', () => {
    const nextText = rebaseKeystroke('1,2345', '1,23456', '12,345');

    expect(editText('12,345', nextText)).toBe('1,23,456');
  });

  test('an edit of the formatted text is unchanged', () => {
    expect(rebaseKeystroke('1234', '1,534', '1,234')).toBe('1,534');
  });
});

describe('pasting', () => {
  test('an amount replaces the text', () => {
    expect(editText('500.00', '(₹1,234,567.80)')).toBe('-12,34,567.80');
  });

  test('digits extend the amount', () => {
    expect(editText('1,234', '1,23456')).toBe('1,23,456');
  });

  test('ambiguous text is kept as pasted', () => {
    expect(editText('', '12 Cr')).toBe('12 Cr');
  });
});
