import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface CardProps extends ViewProps {
  /** `tinted` marks generated content: insights and the assistant. */
  variant?: 'outlined' | 'tinted';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
