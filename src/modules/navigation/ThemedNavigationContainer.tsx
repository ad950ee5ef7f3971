import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../../hooks/useTheme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: name === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [name, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}
