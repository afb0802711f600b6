import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './src/components/DirectionView';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ErrorState } from './src/components/ErrorState';
import { ToastHost } from './src/components/ToastHost';
import { colors } from './src/constants/theme';
import { useAppFonts } from './src/hooks/useAppFonts';
import { useAppStartup } from './src/hooks/useAppStartup';
import { i18n } from './src/i18n/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const areFontsLoaded = useAppFonts();
  const { status, retryStartup } = useAppStartup(services);
  const isReady = areFontsLoaded && status !== 'loading';

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="light" />
          {isReady && (
            <DirectionView style={styles.root}>
              <ErrorBoundary onError={services.crashReporter.recordError}>
                {status === 'ready' ? <AppNavigation /> : <ErrorState onRetry={retryStartup} />}
              </ErrorBoundary>
              <ToastHost />
            </DirectionView>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
