import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalBackground } from '@/components/ModalLayer';
import { SnackbarHost } from '@/components/SnackbarHost';
import { useBlurOnKeyboardHide } from '@/components/useBlurOnKeyboardHide';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/Error/ErrorBoundary';
import { SplashScreen } from '@/screens/Splash/SplashScreen';
import type { Services } from '@/services/Services';
import { AppContext } from '@/stores/AppContext';
import { useAppStartup } from '@/stores/hooks/useAppStartup';
import { colors } from '@/styles/colors';
import { fontAssets } from '@/styles/fontAssets';
import { paperTheme } from '@/styles/paperTheme';

export function App({ services }: { services: Services }) {
  const { startup, retryStartup } = useAppStartup(services);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const canShowText = areFontsLoaded || fontError !== null;

  useBlurOnKeyboardHide();
  useEffect(() => {
    if (canShowText) services.device.hideLaunchScreen();
  }, [services, canShowText]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        {canShowText && startup.status !== 'ready' && (
          <SplashScreen startup={startup} onRetry={retryStartup} />
        )}
        {canShowText && startup.status === 'ready' && (
          <AppContext value={startup.app}>
            <ErrorBoundary>
              <PaperProvider theme={paperTheme}>
                <ModalBackground>
                  <RootNavigator />
                </ModalBackground>
                <SnackbarHost />
              </PaperProvider>
            </ErrorBoundary>
          </AppContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
