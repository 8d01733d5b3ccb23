import { useTranslation } from 'react-i18next';

import { formatMoney, isZeroAmount } from '../../utils/money';
import { StatusLine } from '../common/StatusLine';

interface RemainderLineProps {
  unexplainedAmount: string;
  itemCount: number;
  currency: string;
}

/** Says how much of a difference the open items leave unexplained. */
export function RemainderLine({
  unexplainedAmount,
  itemCount: count,
  currency,
}: RemainderLineProps) {
  const { t } = useTranslation();
  if (!isZeroAmount(unexplainedAmount)) {
    const amount = formatMoney(unexplainedAmount, currency);
    return (
      <StatusLine
        tone="warning"
        text={t('items.remainder', { count, amount })}
      />
    );
  }
  return (
    <StatusLine
      tone="positive"
      text={
        count === 0
          ? t('reconciliation.differenceStates.zero')
          : t('items.fullyExplained', { count })
      }
    />
  );
}
