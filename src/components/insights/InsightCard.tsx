import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Insight, InsightSubject } from '../../api/services/insights';
import { spacing } from '../../constants/theme';
import { useSagaTask } from '../../hooks/useSagaTask';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import {
  refreshInsight,
  type InsightOwnerQuery,
} from '../../store/insights/sagas';
import { formatTimestamp } from '../../utils/periods';
import { attachMinusSigns } from '../../utils/variances';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface InsightCardProps {
  insight: Insight | null;
  subject: InsightSubject;
  ownerQuery: InsightOwnerQuery;
}

/** A reconciliation's insight or a variance's explanation, with the action that regenerates it. */
export function InsightCard({
  insight,
  subject,
  ownerQuery,
}: InsightCardProps) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning, error } = useSagaTask(refreshInsight);
  const kind = 'varianceKey' in subject ? 'explanation' : 'insight';

  const regenerate = async () => {
    if (await run(subject, ownerQuery)) {
      AccessibilityInfo.announceForAccessibility(t(`insights.${kind}.done`));
    }
  };

  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.header}>
        <Icon name="creation-outline" size={20} color="primary" />
        <Text
          role="heading"
          variant="label"
          color="primary"
          style={styles.title}
        >
          {t(`insights.${kind}.title`)}
        </Text>
        <Button
          variant="text"
          label={t(`insights.${kind}.action`)}
          isBusy={isRunning}
          isDisabled={isOffline}
          onPress={regenerate}
        />
      </View>
      <View style={styles.body}>
        <Text variant="bodySmall" selectable>
          {insight ? attachMinusSigns(insight.text) : t('insights.unavailable')}
        </Text>
        {insight?.isOutdated && (
          <Notice tone="warning" message={t('insights.outdated')} />
        )}
        {error && (
          <Notice
            tone="negative"
            message={insight ? t('insights.refreshFailed') : error.message}
          />
        )}
        {insight && (
          <Text variant="caption" color="textSecondary">
            {isOffline
              ? t('insights.offline')
              : t('insights.updated', {
                  time: formatTimestamp(insight.generatedAt),
                })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target provides the space above the header.
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flexGrow: 1 },
  body: { gap: spacing.sm },
});
