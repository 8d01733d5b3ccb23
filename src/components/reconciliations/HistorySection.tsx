import { t } from 'i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { STATUS_STYLES } from '../../constants/reconciliations';
import { spacing, type Tone } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { formatMoney } from '../../utils/money';
import { formatTimestamp } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { EmptySection } from '../common/EmptySection';
import { Icon, type IconName } from '../common/Icon';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import type { DetailSectionProps } from './types';

type HistoryEvent = Schemas['EventSummary'];

const EVENT_STYLES: Record<
  HistoryEvent['kind'],
  { tone: Tone; icon: IconName }
> = {
  started: STATUS_STYLES.in_progress,
  supporting_balance_changed: { tone: 'neutral', icon: 'pencil-outline' },
  ledger_balance_changed: { tone: 'neutral', icon: 'database-import-outline' },
  submitted: STATUS_STYLES.submitted,
  approved: STATUS_STYLES.approved,
  returned: STATUS_STYLES.returned,
  reopened: { tone: 'warning', icon: 'lock-open-variant-outline' },
};

const MARKER_SIZE = 28;

/** A timeline of the events, newest first. */
export function HistorySection({
  reconciliation,
  currency,
}: DetailSectionProps) {
  const events = [...reconciliation.events].reverse();
  return (
    <Section title={t('reconciliation.history.title')}>
      {events.length === 0 ? (
        <EmptySection
          icon="history"
          message={t('reconciliation.history.empty')}
        />
      ) : (
        <Card role="list" aria-label={t('reconciliation.history.title')}>
          {events.map((event, index) => (
            <EventRow
              key={event.id}
              event={event}
              currency={currency}
              isLast={index === events.length - 1}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

interface EventRowProps {
  event: HistoryEvent;
  currency: string;
  isLast: boolean;
}

function EventRow({ event, currency, isLast }: EventRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon } = EVENT_STYLES[event.kind];
  const balanceChange = formatBalanceChange(event, currency);
  const actorName =
    event.actor?.displayName ?? t('reconciliation.history.importActor');
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View
          style={[styles.marker, { backgroundColor: colors[`${tone}Fill`] }]}
        >
          <Icon name={icon} size={16} color={`${tone}Text`} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <Text variant="label">
          {t(`reconciliation.history.events.${event.kind}`)}
        </Text>
        {balanceChange ? (
          <Text variant="bodySmall">{balanceChange}</Text>
        ) : null}
        {event.note ? <Text variant="bodySmall">{event.note}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {joinDetails(actorName, formatTimestamp(event.at))}
        </Text>
      </View>
    </View>
  );
}

function formatBalanceChange(
  event: HistoryEvent,
  currency: string,
): string | null {
  const formatBalance = (balance: string | null) =>
    balance === null ? t('common.notSet') : formatMoney(balance, currency);
  const isSupporting = event.kind === 'supporting_balance_changed';
  const current = formatBalance(
    isSupporting ? event.supportingBalance : event.ledgerBalance,
  );
  if (event.previousBalance === null) {
    return isSupporting ? current : null;
  }
  return t('reconciliation.history.balanceChange', {
    previous: formatBalance(event.previousBalance),
    current,
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, gap: 2, paddingTop: spacing.xs },
  spacedText: { paddingBottom: spacing.lg },
}));
