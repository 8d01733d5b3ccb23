import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A themed RefreshControl. On Android, a ScrollView passes its content as `children`. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
