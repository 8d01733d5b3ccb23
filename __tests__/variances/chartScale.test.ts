import '../../src/i18n';

import {
  createScale,
  createValueFormatter,
  formatChartUnit,
} from '../../src/components/charts/scale';

function buildBars(...values: (string | null)[]) {
  return values.map((value, index) => ({
    key: String(index),
    label: '',
    value,
  }));
}

test('positive and negative bars start from the zero line', () => {
  const scale = createScale(buildBars('300', '-100'));

  expect([scale.getExtent('300'), scale.getExtent('-100')]).toEqual([
    { start: 0.25, length: 0.75 },
    { start: 0, length: 0.25 },
  ]);
});

test('a chart of zeros and gaps has empty bars', () => {
  expect(createScale(buildBars('0.00', null)).getExtent('0.00').length).toBe(0);
});

test.each([
  ['INR', '-2082512.00', '₹ lakh', '−20.83'],
  ['INR', '76719.00', '₹', '+76,719'],
  ['USD', '1250000.00', '$ million', '+1.25'],
])(
  '%s %s is labelled in the unit "%s" as %s',
  (currency, value, unit, expected) => {
    const bars = buildBars(value, '1.00');

    expect(formatChartUnit(bars, currency)).toBe(unit);
    expect(createValueFormatter(bars, currency, true)(value)).toBe(expected);
  },
);
