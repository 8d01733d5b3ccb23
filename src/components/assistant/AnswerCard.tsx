import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Company } from '../../api/services/companies';
import type { ChatMessage } from '../../api/services/conversations';
import { radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenDetail } from '../../navigation/useOpenDetail';
import { formatFigure } from '../../utils/conversations';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { AnswerChart } from './AnswerChart';
import { AnswerSources } from './AnswerSources';
import { FigureTable } from './FigureTable';

interface AnswerCardProps {
  answer: ChatMessage;
  company: Company;
  /** Screen readers announce the latest answer. */
  isLatest: boolean;
}

export const AnswerCard = memo(function AnswerCardContent({
  answer,
  company,
  isLatest,
}: AnswerCardProps) {
  const { t } = useTranslation();
  const openReconciliation = useOpenDetail('Reconciliations');
  const { outcome, headline, text, chart, table } = answer;
  const { currency } = company;
  useAnnouncement(isLatest ? text : undefined);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {outcome !== null && outcome !== 'answered' && (
          <View style={styles.outcome}>
            <Icon
              name={
                outcome === 'needs_clarification'
                  ? 'help-circle-outline'
                  : 'information-outline'
              }
              size={16}
              color="textSecondary"
            />
            <Text variant="captionStrong" color="textSecondary">
              {t(`assistant.outcomes.${outcome}`)}
            </Text>
          </View>
        )}
        {headline && (
          <View accessible>
            <Text variant="caption" color="textSecondary">
              {headline.label}
            </Text>
            <Text
              variant="headline"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.headline}
            >
              {formatFigure(headline, currency, headline.isChange)}
            </Text>
          </View>
        )}
        <Text selectable>{text}</Text>
      </View>
      {chart && <AnswerChart chart={chart} currency={currency} />}
      {table && (
        <FigureTable
          title={table.title}
          initialRowCount={10}
          rows={table.rows.map(({ reconciliationId, ...row }) => ({
            label: row.label,
            detail: row.detail,
            value: formatFigure(row, currency),
            onPress: reconciliationId
              ? () => openReconciliation(reconciliationId)
              : undefined,
          }))}
        />
      )}
      <AnswerSources answer={answer} company={company} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginRight: spacing.lg,
    borderBottomLeftRadius: radii.chip,
  },
  summary: { gap: spacing.xs },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headline: { fontVariant: ['tabular-nums'] },
});
