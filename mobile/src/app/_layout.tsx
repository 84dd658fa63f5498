import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { ToastHost } from '@/components/shell/ToastHost';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { useSession } from '@/hooks/useSession';
import { FONT_FILES } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  const { isRestored, account } = useSession();
  const stackOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
