import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Stands where the answer will appear. */
export function ProgressBubble({
  attachmentCount,
}: {
  attachmentCount: number;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label =
    attachmentCount > 0
      ? t('assistant.question.reading', { count: attachmentCount })
      : t('assistant.question.sending');
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.progress}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="bodySmall" color="textSecondary" style={styles.text}>
        {label}
      </Text>
    </Card>
  );
}

interface FailureLineProps {
  /** Unknown for a question that failed before this launch. */
  reason: string | null | undefined;
  canRetry: boolean;
  onRetry: () => void;
  onEdit: () => void;
}

export function FailureLine({
  reason,
  canRetry,
  onRetry,
  onEdit,
}: FailureLineProps) {
  const { t } = useTranslation();
  const text = reason
    ? t('assistant.question.failedWithReason', { reason })
    : t('assistant.question.failed');
  useAnnouncement(reason ? text : undefined);
  return (
    <View style={styles.failure}>
      <View accessible role="alert" style={styles.row}>
        <Icon name="alert-circle-outline" size={18} color="negative" />
        <Text variant="bodySmall" color="negative" style={styles.text}>
          {text}
        </Text>
      </View>
      <View style={styles.row}>
        <Button
          label={t('assistant.question.edit')}
          variant="text"
          onPress={onEdit}
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          isDisabled={!canRetry}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomLeftRadius: radii.chip,
  },
  failure: { alignItems: 'flex-end', gap: spacing.sm, marginTop: -spacing.xs },
  row: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
