import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatementMatch } from '../../api/services/matching';
import type { Schemas } from '../../api/types';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/periods';
import { joinDetails } from '../../utils/text';
import { Amount } from '../common/Amount';
import { LabelValueRow } from '../common/LabelValueRow';
import { Text } from '../common/Text';

interface MatchRowProps {
  match: StatementMatch;
  currency: string;
}

/** The statement lines of a match, above the ledger entries that they were matched to. */
export function MatchRow({ match, currency }: MatchRowProps) {
  const { t } = useTranslation();
  const renderLines = (side: string, lines: Schemas['MatchedLine'][]) =>
    lines.map((line, index) => (
      <View key={index}>
        <LabelValueRow label={joinDetails(side, formatDate(line.date))}>
          <Amount value={line.amount} currency={currency} variant="label" />
        </LabelValueRow>
        <Text variant="bodySmall">
          {joinDetails(
            line.party,
            line.description,
            line.description.includes(line.reference) ? null : line.reference,
            line.isCarriedForward ? t('items.carriedForward') : null,
          )}
        </Text>
      </View>
    ));
  return (
    <View accessible style={styles.row}>
      {renderLines(t('statement.onStatement'), match.statementLines)}
      {renderLines(t('statement.inBooks'), match.bookLines)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
