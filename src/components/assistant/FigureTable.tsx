import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

export interface FigureRow {
  label: string;
  detail?: string | null;
  value: string | null;
  onPress?: () => void;
}

interface FigureTableProps {
  title: string;
  rows: FigureRow[];
  /** A button reveals the other rows. */
  initialRowCount: number;
}

// With less width than this for the label, the value wraps to its own line instead of clipping.
const MIN_LABEL_WIDTH = 96;

/** A card inside an answer. */
export function FigureTable({
  title,
  rows,
  initialRowCount,
}: FigureTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so it never hides only one.
  const isCollapsible = rows.length > initialRowCount + 1;
  const visibleRows =
    isCollapsible && !isExpanded ? rows.slice(0, initialRowCount) : rows;
  return (
    <View style={styles.table}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {visibleRows.map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
      {isCollapsible && (
        <Button
          variant="text"
          label={
            isExpanded
              ? t('assistant.showFewer')
              : t('assistant.showAll', { count: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function TableRow({ label, detail, value, onPress }: FigureRow) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant="bodySmall" color={value === null ? 'primary' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value !== null && (
        <Text
          variant="label"
          color={onPress ? 'primary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  title: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
}));
