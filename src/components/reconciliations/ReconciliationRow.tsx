import { t } from 'i18next';
import { memo } from 'react';

import type { ReconciliationSummary } from '../../api/services/reconciliations';
import { isZeroAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Amount } from '../common/Amount';
import { ListRow } from '../common/ListRow';
import { RowGroupItem } from '../common/RowGroup';
import { StatusBadge } from './StatusBadge';

interface ReconciliationRowProps {
  item: ReconciliationSummary;
  currency: string;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress: (id: string) => void;
}

export const ReconciliationRow = memo(function Row({
  item,
  currency,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: ReconciliationRowProps) {
  const hasDifference =
    item.difference !== null && !isZeroAmount(item.difference);
  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={item.glGroup.name}
        subtitle={joinDetails(item.glGroup.code, formatPeople(item))}
        isSelected={isSelected}
        onPress={() => onPress(item.id)}
        trailing={
          <>
            <Amount
              value={item.difference}
              currency={currency}
              color={hasDifference ? 'text' : 'textSecondary'}
            />
            <StatusBadge status={item.status} />
          </>
        }
      />
    </RowGroupItem>
  );
});

function formatPeople({ maker, checker }: ReconciliationSummary): string {
  if (maker === null) {
    return t('reconciliations.noMaker');
  }
  if (checker === null) {
    return maker.displayName;
  }
  return t('reconciliations.makerAndChecker', {
    maker: maker.displayName,
    checker: checker.displayName,
  });
}
