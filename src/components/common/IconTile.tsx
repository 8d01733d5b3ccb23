import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = { icon: IconName } | { initials: string };

/** Decorative, so it gives its width to the adjacent text at large font scales. */
export function IconTile(props: IconTileProps) {
  const styles = useStyles();
  const { isLargeText } = useWindowClass();
  if (isLargeText) {
    return null;
  }
  return (
    <View aria-hidden style={styles.tile}>
      {'icon' in props ? (
        <Icon name={props.icon} size={22} color="primary" />
      ) : (
        <Text variant="label" color="primary" allowFontScaling={false}>
          {props.initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
}));
