import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { SheetProvider } from './components/SheetProvider';
import { ToastProvider } from './components/ToastProvider';
import { FONT_FAMILIES } from './constants/typography';
import { FontScaleContext } from './hooks/useFontScale';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './models/Services';
import { UnsavedWorkProvider } from './modules/calculation';
import { TypefaceProvider } from './modules/canvas';
import { LinkProvider } from './modules/links';
import { RootNavigator, ThemedNavigationContainer } from './modules/navigation';
import { SettingsProvider } from './modules/settings';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Barlow_400Regular,
  [FONT_FAMILIES.medium]: Barlow_500Medium,
  [FONT_FAMILIES.semiBold]: Barlow_600SemiBold,
  [FONT_FAMILIES.condensedSemiBold]: BarlowSemiCondensed_600SemiBold,
  [FONT_FAMILIES.condensedBold]: BarlowSemiCondensed_700Bold,
};

function createQueryClient(): QueryClient {
  // All data is local, so nothing waits for a connection and a failure is not worth retrying.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface AppProps {
  services: Services;
  /** Called once the fonts and settings have loaded and the first screen has its layout. */
  onReady?: () => void;
}

/** Sheets render inside `SheetProvider`, so every context that they use is above it. */
export function AppProviders({ services, onReady, children }: AppProps & { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const fontScale = useSyncExternalStore(services.fontScale.subscribe, services.fontScale.getValue);

  return (
    <ServicesContext value={services}>
      <FontScaleContext value={fontScale}>
        <QueryClientProvider client={queryClient}>
          <SettingsProvider>
            <GestureHandlerRootView onLayout={onReady}>
              <ToastProvider>
                <LinkProvider>
                  <ErrorBoundary>
                    <ThemedNavigationContainer>
                      <SheetProvider>
                        <UnsavedWorkProvider>{children}</UnsavedWorkProvider>
                      </SheetProvider>
                    </ThemedNavigationContainer>
                  </ErrorBoundary>
                </LinkProvider>
              </ToastProvider>
            </GestureHandlerRootView>
          </SettingsProvider>
        </QueryClientProvider>
      </FontScaleContext>
    </ServicesContext>
  );
}

export function App(props: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After an error the app goes on in the system's font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AppProviders {...props}>
      <TypefaceProvider>
        <RootNavigator />
      </TypefaceProvider>
    </AppProviders>
  );
}
