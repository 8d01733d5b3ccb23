import { t } from 'i18next';

import type { ReconciliationSummary } from '../../api/services/reconciliations';
import { GROUP_TYPE_ICONS } from '../../constants/glGroups';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/selectors';
import { formatMoney } from '../../utils/money';
import { filterReconciliations } from '../../utils/reconciliations';
import { EmptySection } from '../common/EmptySection';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { StatusBadge } from '../reconciliations/StatusBadge';
import { useOpenFilteredList } from './useOpenFilteredList';

const MAX_ROW_COUNT = 3;

interface WaitingSectionProps {
  items: ReconciliationSummary[];
  currency: string;
}

/** The work whose next step is the user's, with returned work first. A viewer has none. */
export function WaitingSection({ items, currency }: WaitingSectionProps) {
  const role = useAppSelector(selectUser)?.role;
  const openDetail = useOpenDetail('Reconciliations');
  const openList = useOpenFilteredList();
  const { isCompact } = useWindowClass();
  if (role === 'viewer') {
    return null;
  }

  const waitingItems = [...filterReconciliations(items, 'waiting')].sort(
    (left, right) =>
      Number(right.status === 'returned') - Number(left.status === 'returned'),
  );
  if (waitingItems.length === 0) {
    const notStartedCount =
      role === 'maker' ? filterReconciliations(items, 'not_started').length : 0;
    return (
      <Section title={t('home.waiting.title')}>
        {notStartedCount > 0 ? (
          <RowGroup>
            <ListRow
              title={t('home.waiting.notStarted', { count: notStartedCount })}
              subtitle={t('home.waiting.notStartedHint')}
              leading={<IconTile icon="clipboard-edit-outline" />}
              trailing={<Icon name="chevron-right" color="textSecondary" />}
              onPress={() => openList('not_started')}
            />
          </RowGroup>
        ) : (
          <EmptySection icon="check-all" message={t('home.waiting.empty')} />
        )}
      </Section>
    );
  }

  const seeAllAction = {
    label: t('home.waiting.seeAll', { count: waitingItems.length }),
    onPress: () => openList('waiting'),
  };
  return (
    <Section
      title={t('home.waiting.title')}
      action={waitingItems.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <RowGroup>
        {waitingItems.slice(0, MAX_ROW_COUNT).map(item => (
          <ListRow
            key={item.id}
            title={item.glGroup.name}
            subtitle={describeItem(item, currency)}
            leading={
              !isCompact && (
                <IconTile icon={GROUP_TYPE_ICONS[item.glGroup.type]} />
              )
            }
            trailing={<StatusBadge status={item.status} />}
            onPress={() => openDetail(item.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeItem(
  { status, returnReason, maker, difference }: ReconciliationSummary,
  currency: string,
): string {
  if (status === 'returned' && returnReason !== null) {
    return returnReason;
  }
  if (status === 'submitted' && maker !== null) {
    return t('home.waiting.submittedBy', { name: maker.displayName });
  }
  return difference === null
    ? t('reconciliation.differenceStates.unknown')
    : t('home.waiting.difference', {
        amount: formatMoney(difference, currency),
      });
}
