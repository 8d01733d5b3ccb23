import { useTranslation } from 'react-i18next';

import type { VarianceList } from '../../api/services/variances';
import type { ActiveScope } from '../../hooks/useActiveScope';
import { useQuery } from '../../hooks/useQuery';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { varianceListQuery } from '../../store/variances/queries';
import { listTopChanges } from '../../utils/variances';
import { EmptySection } from '../common/EmptySection';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Skeleton, SkeletonRows } from '../common/Skeleton';
import { MissingPeriodsNotice } from './MissingPeriodsNotice';
import { VarianceRow } from './VarianceRow';

const ROW_COUNT = 3;

/** Home's three largest month-on-month changes. */
export function TopVariancesSection({ company, context }: ActiveScope) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const {
    data: variances,
    error,
    refresh,
  } = useQuery(varianceListQuery({ ...context, mode: 'MoM' }));

  if (variances === undefined) {
    return (
      <Section
        title={t('variances.home.title')}
        action={
          error ? { label: t('common.retry'), onPress: refresh } : undefined
        }
      >
        {error ? (
          <Notice tone="warning" message={error.message} />
        ) : (
          <Skeleton>
            <SkeletonRows rowCount={ROW_COUNT} />
          </Skeleton>
        )}
      </Section>
    );
  }
  return (
    <Section
      title={t('variances.home.titleWithPrior', {
        prior: variances.balanceSheet.priorLabel,
      })}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('variances.home.seeAll'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Variances',
            params: { mode: 'MoM' },
          }),
      }}
    >
      <TopRows variances={variances} currency={company.currency} />
    </Section>
  );
}

function TopRows({
  variances,
  currency,
}: {
  variances: VarianceList;
  currency: string;
}) {
  const { t } = useTranslation();
  const openDetail = useOpenDetail('Variances');
  const items = listTopChanges(variances.items, ROW_COUNT);
  if (variances.balanceSheet.missingMonths.length > 0) {
    return <MissingPeriodsNotice variances={variances} />;
  }
  if (items.length === 0) {
    return (
      <EmptySection icon="equal" message={t('variances.nothingChanged')} />
    );
  }
  return (
    <RowGroup>
      {items.map(item => (
        <VarianceRow
          key={item.varianceKey}
          item={item}
          currency={currency}
          isCompact
          onPress={openDetail}
        />
      ))}
    </RowGroup>
  );
}
