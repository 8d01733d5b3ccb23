import { differenceInMinutes, formatDistanceStrict } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectIsOffline } from '../../store/connectivity/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectOldestLoadTime } from '../../store/queries/selectors';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const AGE_UPDATE_INTERVAL_MS = 30_000;

function useDataAgeText(): string {
  const { t } = useTranslation();
  const loadedAt = useAppSelector(selectOldestLoadTime);
  const currentTime = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  if (loadedAt === null) {
    return t('offline.readOnly');
  }
  if (differenceInMinutes(currentTime, loadedAt) < 1) {
    return t('offline.justLoaded');
  }
  return t('offline.age', { age: formatDistanceStrict(currentTime, loadedAt) });
}

function Banner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const ageText = useDataAgeText();
  const insets = useSafeAreaInsets();
  const paddingStyle = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  const textProps = {
    color: 'warningText',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View accessible role="status" style={[styles.banner, paddingStyle]}>
      <Icon name="cloud-off-outline" size={18} color="warningText" />
      <Text {...textProps} variant="label">
        {t('offline.title')}
      </Text>
      <Text {...textProps} variant="caption" align="right" style={styles.age}>
        {ageText}
      </Text>
    </View>
  );
}

/** While offline, says so and gives the age of the oldest data on screen. */
export function OfflineBanner() {
  return useAppSelector(selectIsOffline) ? <Banner /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningFill,
  },
  age: { flex: 1 },
}));
