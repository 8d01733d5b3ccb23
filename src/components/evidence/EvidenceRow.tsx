import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { Evidence } from '../../api/services/attachments';
import type { Reconciliation } from '../../api/services/reconciliations';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface EvidenceRowProps {
  evidence: Evidence;
  reconciliation: Reconciliation;
  onRemove: () => void;
}

export function EvidenceRow(props: EvidenceRowProps) {
  const { evidence, onRemove } = props;
  return (
    <>
      <AttachmentRow
        attachment={evidence}
        detail={evidence.uploadedBy.displayName}
        onRemove={evidence.canRemove ? onRemove : undefined}
      >
        <ExtractionState evidence={evidence} />
      </AttachmentRow>
      {evidence.statement && (
        <StatementLink {...props} lineCount={evidence.statement.lineCount} />
      )}
    </>
  );
}

function ExtractionState({ evidence }: { evidence: Evidence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { extractionStatus, extractionError, statementError } = evidence;
  if (extractionStatus === 'pending') {
    return (
      <View style={styles.reading}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="captionStrong" color="primary">
          {t('evidence.reading')}
        </Text>
      </View>
    );
  }
  const reason = extractionError ?? statementError;
  if (reason === null) {
    return null;
  }
  return (
    <Text variant="caption" color="warning">
      {extractionError === null
        ? t('evidence.notMatched', { reason })
        : t('evidence.unreadable', { reason })}
    </Text>
  );
}

function StatementLink({
  evidence,
  reconciliation,
  lineCount,
}: EvidenceRowProps & { lineCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const applied = reconciliation.appliedStatements.find(
    ({ attachmentId }) => attachmentId === evidence.id,
  );

  const describeStatement = () => {
    if (applied === undefined) {
      return {
        title: t('evidence.statement.review'),
        detail: t('evidence.statement.ready', { count: lineCount }),
      };
    }
    if (applied.isOutdated) {
      return {
        title: t('evidence.statement.review'),
        detail: t('evidence.statement.outdated'),
      };
    }
    return {
      title: applied.isForGroup
        ? t('evidence.statement.applied')
        : t('evidence.statement.appliedTo', { name: applied.scopeName }),
      detail: t('statement.matchedLines', {
        matched: applied.matchedLineCount,
        count: applied.lineCount,
      }),
    };
  };
  const { title, detail } = describeStatement();

  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Statement', {
          reconciliationId: reconciliation.id,
          attachmentId: evidence.id,
        })
      }
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Icon name="creation-outline" size={20} color="primary" />
      <View style={styles.linkText}>
        <Text variant="label" color="primary">
          {title}
        </Text>
        <Text
          variant="caption"
          color={applied?.isOutdated ? 'warning' : 'textSecondary'}
        >
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="primary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  linkText: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
