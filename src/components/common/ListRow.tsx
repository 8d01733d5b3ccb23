import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Right-aligned. Several elements stack vertically. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
}

// With less width than this for the title, `trailing` wraps to its own line instead of clipping.
const MIN_TITLE_WIDTH = 96;

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected = false,
}: ListRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lineFactor = Math.ceil(fontScale);
  const content = (
    <>
      {isSelected && <View style={styles.selectionMarker} />}
      {leading}
      <View style={styles.columns}>
        <View style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={2 * lineFactor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={3 * lineFactor}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.surfaceMuted },
  selectionMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.primary,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
}));
