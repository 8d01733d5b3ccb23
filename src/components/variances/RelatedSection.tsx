import { useTranslation } from 'react-i18next';

import type { Variance } from '../../api/services/variances';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

/** Links to the group's ledger entries and its reconciliation. */
export function RelatedSection({
  variance: { glGroup, entryRange, reconciliationId },
}: {
  variance: Variance;
}) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openReconciliation = useOpenDetail('Reconciliations');
  if (entryRange === null && reconciliationId === null) {
    return null;
  }

  const chevron = <Icon name="chevron-right" color="textSecondary" />;
  return (
    <Section title={t('variances.related')}>
      <RowGroup>
        {entryRange && (
          <ListRow
            title={t('variances.allEntries')}
            subtitle={entryRange.label}
            leading={<IconTile icon="book-open-outline" />}
            trailing={chevron}
            onPress={() =>
              navigation.navigate('LedgerEntries', {
                glGroupId: glGroup.id,
                firstMonth: entryRange.firstMonth,
                lastMonth: entryRange.lastMonth,
              })
            }
          />
        )}
        {reconciliationId && (
          <ListRow
            title={t('variances.reconciliation')}
            subtitle={t('variances.reconciliationHint')}
            leading={<IconTile icon="clipboard-check-outline" />}
            trailing={chevron}
            onPress={() => openReconciliation(reconciliationId)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
