import Big from 'big.js';
import { memo } from 'react';

import type { VarianceSummary } from '../../api/services/variances';
import { GROUP_TYPE_ICONS } from '../../constants/glGroups';
import { useWindowClass } from '../../hooks/useWindowClass';
import { formatAmounts } from '../../utils/variances';
import { Amount } from '../common/Amount';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ChangePercent } from './ChangePercent';

// From this size, whole amounts would be clipped in a row on a 320 dp screen.
const MIN_LONG_AMOUNT = '1e9';

interface VarianceRowProps {
  item: VarianceSummary;
  currency: string;
  /** Shows an icon and amounts in lakh, crore or millions. */
  isCompact?: boolean;
  isSelected?: boolean;
  onPress: (varianceKey: string) => void;
}

export const VarianceRow = memo(function Row({
  item,
  currency,
  isCompact = false,
  isSelected,
  onPress,
}: VarianceRowProps) {
  const windowClass = useWindowClass();
  const hasLongAmount = [item.current, item.prior].some(amount =>
    Big(amount ?? 0)
      .abs()
      .gte(MIN_LONG_AMOUNT),
  );
  const precision = isCompact || hasLongAmount ? 'compact' : 'whole';
  return (
    <ListRow
      title={item.glGroup.name}
      subtitle={formatAmounts(item, currency, precision)}
      leading={
        isCompact &&
        !windowClass.isCompact && (
          <IconTile icon={GROUP_TYPE_ICONS[item.glGroup.type]} />
        )
      }
      isSelected={isSelected}
      onPress={() => onPress(item.varianceKey)}
      trailing={
        <>
          <Amount
            value={item.change}
            currency={currency}
            precision={precision}
            isSigned
          />
          <ChangePercent variance={item} currency={currency} />
        </>
      }
    />
  );
});
