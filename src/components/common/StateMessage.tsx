import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or error state: why there is no content, and what to do next. */
export function StateMessage({
  icon,
  title,
  message,
  action,
}: StateMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text
          variant="bodySmall"
          color="textSecondary"
          align="center"
          style={styles.text}
        >
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  text: { maxWidth: 320 },
  action: { minWidth: 160, marginTop: spacing.md },
}));
