import { useTranslation } from 'react-i18next';

import type { ReconcilingItem } from '../../api/services/matching';
import { formatDate } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { Amount } from '../common/Amount';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

interface ItemRowProps {
  item: ReconcilingItem;
  currency: string;
  isCleared: boolean;
  onPress?: () => void;
}

export function ItemRow({ item, currency, isCleared, onPress }: ItemRowProps) {
  const { t } = useTranslation();
  const { party, description, reference, date } = item;
  return (
    <ListRow
      title={party || description}
      subtitle={joinDetails(formatDate(date), party && description, reference)}
      onPress={onPress}
      trailing={
        <>
          <Amount value={item.amount} currency={currency} variant="label" />
          {isCleared ? (
            <Badge tone="positive" icon="check" label={t('items.cleared')} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {t('items.age', { count: item.ageDays })}
            </Text>
          )}
          {item.isCarriedForward && !isCleared && (
            <Badge
              tone="warning"
              icon="history"
              label={t('items.carriedForward')}
            />
          )}
        </>
      }
    />
  );
}
