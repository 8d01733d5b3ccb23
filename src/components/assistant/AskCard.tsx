import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useOpenNewThread } from './useOpenNewThread';

/** Opens a new conversation. */
export function AskCard({ subtitle }: { subtitle: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNewThread = useOpenNewThread();
  return (
    <Pressable
      role="button"
      onPress={() => openNewThread()}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Icon name="creation-outline" color="primary" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{t('assistant.shortcut.title')}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon name="arrow-right" color="primary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 2 },
}));
