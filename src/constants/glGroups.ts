import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { Schemas } from '../api/types';

/** In the order of a trial balance. */
export const CATEGORIES: Schemas['Category'][] = [
  'asset',
  'liability',
  'equity',
  'income',
  'expense',
];

export const GROUP_TYPE_ICONS: Record<
  Schemas['GroupType'],
  MaterialDesignIconsIconName
> = {
  cash_and_bank: 'bank-outline',
  receivables: 'account-cash-outline',
  inventory: 'package-variant-closed',
  gst_input: 'percent-outline',
  other_current_asset: 'wallet-outline',
  fixed_asset: 'factory',
  other_non_current_asset: 'safe-square-outline',
  payables: 'truck-outline',
  gst_output: 'percent-outline',
  tds_payable: 'file-percent-outline',
  short_term_debt: 'credit-card-outline',
  other_current_liability: 'calendar-clock-outline',
  long_term_debt: 'hand-coin-outline',
  other_non_current_liability: 'calendar-clock-outline',
  equity: 'chart-pie-outline',
  revenue: 'trending-up',
  other_income: 'cash-plus',
  cost_of_sales: 'cart-outline',
  operating_expense: 'receipt-text-outline',
  depreciation: 'trending-down',
  finance_cost: 'cash-minus',
  tax_expense: 'file-percent-outline',
};
