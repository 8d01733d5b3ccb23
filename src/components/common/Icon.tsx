import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { MAX_BAR_FONT_SCALE, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
