import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface FileRowProps {
  icon: IconName;
  name: string;
  /** IconButtons at the end of the row. */
  actions?: ReactNode;
  onPress?: () => void;
  isBusy?: boolean;
}

/** The layout of an attachment and of an upload. `children` go below the name. */
export function FileRow({
  icon,
  name,
  actions,
  onPress,
  isBusy = false,
  children,
}: PropsWithChildren<FileRowProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const content = (
    <>
      {isBusy ? (
        <ActivityIndicator color={colors.primary} style={styles.spinner} />
      ) : (
        <IconTile icon={icon} />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {children}
      </View>
    </>
  );
  // The actions are beside the pressable area, because a screen reader cannot reach a nested button.
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-busy={isBusy}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  spinner: { width: 40, height: 40 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', paddingRight: spacing.xs },
}));
