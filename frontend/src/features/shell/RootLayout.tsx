import '@/locales/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ui/confirm';
import { Failed } from '@/components/ui/States';
import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/toast';
import { useSideways } from '@/components/ui/useSideways';
import { queryClient } from '@/data/queryClient';
import { OnboardingGate } from '@/features/onboarding/OnboardingGate';
import { GestureRoot } from '@/platform/GestureRoot';
import { colors, COLUMN_WIDTH } from '@/theme';
import { prepareFirstScreen, startBackgroundWork } from './launch';

void SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card },
};
const FORM_ROUTE = /(^|\/)(new|edit|build|sign-in|sign-up|feedback)(\/|$)/;

function Screens(): ReactElement {
  useEffect(startBackgroundWork, []);
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <OnboardingGate routeName={route.name}>{children}</OnboardingGate>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        // iOS 26 would go back on a drag anywhere, such as on a map or when wiping the screen mid-set.
        fullScreenGestureEnabled: false,
        animation: FORM_ROUTE.test(route.name) ? 'slide_from_bottom' : 'slide_from_right',
      })}
    />
  );
}

export function RootLayout(): ReactElement {
  const { t } = useTranslation();
  const sideways = useSideways();
  const { left, right } = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return void SplashScreen.hideAsync();
    prepareFirstScreen().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status]);

  return (
    <GestureRoot style={styles.window}>
      <StatusBar style="light" />
      <View style={[styles.column, sideways ? { paddingLeft: left, paddingRight: right } : styles.narrow]}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={navigationTheme}>
            {status === 'ready' && <Screens />}
            {status === 'failed' && (
              <Failed message={t('storageUnreadable')} onRetry={() => setStatus('loading')} />
            )}
            <ConfirmHost />
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </View>
      <TapShield />
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%' },
  narrow: { maxWidth: COLUMN_WIDTH },
});
