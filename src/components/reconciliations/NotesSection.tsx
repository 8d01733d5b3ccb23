import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { spacing } from '../../constants/theme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatMoney } from '../../utils/money';
import { formatTimestamp } from '../../utils/periods';
import { isNoteCurrent } from '../../utils/reconciliations';
import { joinDetails } from '../../utils/text';
import { EmptySection } from '../common/EmptySection';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { NoteSheet } from './NoteSheet';
import type { DetailSectionProps } from './types';

export function NotesSection(props: DetailSectionProps) {
  const { t } = useTranslation();
  const { notes, allowedActions } = props.reconciliation;
  const isOffline = useAppSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = {
    label: t('reconciliation.note.add'),
    accessibilityLabel: t('reconciliation.note.addLabel'),
    isDisabled: isOffline,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <Section
      title={t('reconciliation.note.sectionTitle')}
      action={allowedActions.includes('edit') ? addAction : undefined}
    >
      {notes.length === 0 ? (
        <EmptySection
          icon="note-outline"
          message={t('reconciliation.note.empty')}
        />
      ) : (
        <RowGroup>
          {notes.map(note => (
            <NoteRow key={note.id} {...props} note={note} />
          ))}
        </RowGroup>
      )}
      <NoteSheet
        {...props}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}

function NoteRow({
  note,
  reconciliation,
  currency,
}: DetailSectionProps & { note: Schemas['NoteSummary'] }) {
  const { t } = useTranslation();
  const earlierDifference = isNoteCurrent(note, reconciliation.difference)
    ? null
    : note.explainedDifference;
  return (
    <View style={styles.note}>
      <Text selectable variant="bodySmall">
        {note.body}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(note.author.displayName, formatTimestamp(note.createdAt))}
      </Text>
      {earlierDifference !== null && (
        <Text variant="captionStrong" color="warning">
          {t('reconciliation.note.outdated', {
            amount: formatMoney(earlierDifference, currency),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
