import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from './device/context';
import type { Services } from './device/services';
import { SessionContext } from './hooks/useSession';
import { routes } from './routes';
import { createSessionStore } from './store/session';
import { showErrorToast } from './store/toast';
import { SystemPaletteProvider } from './theme/palette';

void preventAutoHideAsync();

export function Whichdoor({ services }: { services: Services }): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services));

  useEffect(() => {
    sessionStore.getState().restoreSession().catch(showErrorToast);
    return () => sessionStore.getState().account?.close();
  }, [sessionStore]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionStore}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <SystemPaletteProvider>
              <ExpoRoot context={routes} />
            </SystemPaletteProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
}
