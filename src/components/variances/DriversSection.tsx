import { t } from 'i18next';

import type { Driver, Variance } from '../../api/services/variances';
import type { Tone } from '../../constants/theme';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { Amount } from '../common/Amount';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const PATTERN_BADGES: Record<
  NonNullable<Driver['pattern']>,
  { icon: IconName; tone: Tone }
> = {
  new: { icon: 'star-four-points-outline', tone: 'info' },
  stopped: { icon: 'stop-circle-outline', tone: 'neutral' },
  unusual: { icon: 'alert-outline', tone: 'warning' },
};

export function DriversSection({
  variance,
  currency,
}: {
  variance: Variance;
  currency: string;
}) {
  const navigation = useMainNavigation();
  const { glGroup, drivers } = variance;
  // Without entries, the only account of a group would merely repeat the change.
  if (
    drivers.every(
      ({ kind, label }) => kind === 'account_balance' && label === glGroup.name,
    )
  ) {
    return null;
  }

  const createOpener = ({ label, entryFilter, current, prior }: Driver) => {
    if (entryFilter === null || current === null) {
      return undefined;
    }
    const { firstMonth, lastMonth } =
      current.entryCount === 0 && prior ? prior : current;
    return () =>
      navigation.navigate('LedgerEntries', {
        glGroupId: glGroup.id,
        firstMonth,
        lastMonth,
        title: label,
        filter: entryFilter,
        selectableRanges: prior ? [current, prior] : undefined,
      });
  };

  return (
    <Section
      title={t('variances.drivers.title')}
      columnTitle={t('variances.changeColumn')}
    >
      <RowGroup>
        {drivers.map((driver, index) => {
          const onPress = createOpener(driver);
          return (
            <ListRow
              // Labels can repeat, and the order is fixed for one response.
              key={index}
              title={driver.label}
              subtitle={describeDriver(driver)}
              onPress={onPress}
              trailing={
                <>
                  <Amount
                    value={driver.amount}
                    currency={currency}
                    color={onPress ? 'primary' : 'text'}
                    isSigned
                  />
                  {driver.pattern && (
                    <Badge
                      {...PATTERN_BADGES[driver.pattern]}
                      label={t(`variances.drivers.patterns.${driver.pattern}`)}
                    />
                  )}
                </>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function describeDriver({ kind, current, prior }: Driver): string | undefined {
  if (kind !== 'entries') {
    return t(`variances.drivers.kinds.${kind}`);
  }
  if (current === null) {
    return undefined;
  }
  const entries = t('variances.drivers.entries', {
    count: current.entryCount,
    range: current.label,
  });
  return prior === null
    ? entries
    : t('variances.drivers.priorEntries', {
        entries,
        priorCount: prior.entryCount,
        range: prior.label,
      });
}
