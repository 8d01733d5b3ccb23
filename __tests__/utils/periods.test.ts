import '../../src/i18n';

import { formatFiscalYear, formatPeriod } from '../../src/utils/periods';

test.each([
  [1, 4, 'Apr 2026'],
  [9, 4, 'Dec 2026'],
  [10, 4, 'Jan 2027'],
  [12, 1, 'Dec 2026'],
  [2, 12, 'Jan 2027'],
])(
  'period %i of 2026 with start month %i is %s',
  (period, startMonth, expected) => {
    expect(formatPeriod({ fiscalYear: 2026, period }, startMonth)).toBe(
      expected,
    );
  },
);

test.each([
  [2026, 4, 'FY 2026-27'],
  [2026, 1, 'FY 2026'],
  [1999, 7, 'FY 1999-00'],
])(
  'fiscal year %i with start month %i is %s',
  (fiscalYear, startMonth, expected) => {
    expect(formatFiscalYear(fiscalYear, startMonth)).toBe(expected);
  },
);
