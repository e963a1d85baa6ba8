import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapBlocker } from './src/components/DoubleTapBlocker';
import { PaletteContext } from './src/context/PaletteContext';
import { PromptProvider } from './src/context/PromptContext';
import { StoresContext } from './src/context/StoresContext';
import { DEFAULT_PREFERENCES, type Preferences } from './src/domain/preferences';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { usePreference } from './src/hooks/useStoreState';
import { StackNavigator } from './src/navigation/StackNavigator';
import { DatabaseFailureScreen } from './src/screens/failure/DatabaseFailureScreen';
import { ErrorBoundary } from './src/screens/failure/ErrorBoundary';
import { openStores, type OpenResult } from './src/store/openStores';
import type { Services } from './src/store/services';
import { PALETTES } from './src/theme/palettes';
import { FONT_ASSETS } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

type PaletteChoice = Pick<Preferences, 'paletteName' | 'followsSystemDarkMode'>;

function PaletteProvider({
  paletteName,
  followsSystemDarkMode,
  children,
}: PropsWithChildren<PaletteChoice>): ReactNode {
  const isSystemDark = useColorScheme() === 'dark';
  const palette = PALETTES[followsSystemDarkMode && isSystemDark ? 'Dusk' : paletteName];
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

function LoadedApp(): ReactNode {
  const paletteName = usePreference('paletteName');
  const followsSystemDarkMode = usePreference('followsSystemDarkMode');
  useAppLifecycle();
  return (
    <PaletteProvider paletteName={paletteName} followsSystemDarkMode={followsSystemDarkMode}>
      <ErrorBoundary>
        <PromptProvider>
          <StackNavigator />
        </PromptProvider>
      </ErrorBoundary>
      <DoubleTapBlocker />
    </PaletteProvider>
  );
}

export function App({ services }: { readonly services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [openResult, setOpenResult] = useState<OpenResult | null>(null);
  const isReady = openResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void openStores(services).then(setOpenResult);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {isReady && openResult.ok && (
          <StoresContext value={openResult.stores}>
            <LoadedApp />
          </StoresContext>
        )}
        {isReady && !openResult.ok && (
          <PaletteProvider {...DEFAULT_PREFERENCES}>
            <DatabaseFailureScreen
              failure={openResult.failure}
              onRetry={() => openStores(services).then(setOpenResult)}
            />
          </PaletteProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
