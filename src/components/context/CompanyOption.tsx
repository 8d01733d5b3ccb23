import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Company } from '../../api/services/companies';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getInitials } from '../../utils/initials';
import { formatPeriodName } from '../../utils/periods';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface CompanyOptionProps {
  company: Company;
  isSelected: boolean;
  onPress: () => void;
}

export function CompanyOption({
  company,
  isSelected,
  onPress,
}: CompanyOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <IconTile initials={getInitials(company.name)} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {company.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('context.companySummary', {
            currency: company.currency,
            firstMonth: formatPeriodName(1, company.fiscalYearStartMonth),
            lastMonth: formatPeriodName(12, company.fiscalYearStartMonth),
          })}
        </Text>
      </View>
      {isSelected && <Icon name="check" size={22} color="primary" />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
}));
