import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { themes, type ThemePreference } from '../../constants/theme';
import { ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
