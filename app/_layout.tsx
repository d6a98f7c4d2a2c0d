import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useAppState } from '@/hooks/useAppState';
import { selectHasAcceptedNotice, selectIsOnboarded } from '@/store/selectors';
import { FONT_ASSETS } from '@/theme/fonts';
import { navigationTheme, stackOptions } from '@/theme/navigation';

export { ErrorScreen as ErrorBoundary } from '@/components/layout/ErrorScreen';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDataLoaded = useAppState(
    (state) => state.storageStatus !== 'loading' && state.hasReadCommandQueue,
  );
  const hasAcceptedNotice = useAppState(selectHasAcceptedNotice);
  const isOnboarded = useAppState(selectIsOnboarded);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="(onboarding)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={hasAcceptedNotice}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
