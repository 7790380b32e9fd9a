/** The app's providers, around whatever services the entry point hands in. */
import './global.css';

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ToastHost, useShowToast } from './src/components';
import { useT, WordingProvider } from './src/i18n/wording';
import { Root } from './src/navigation/Root';
import { CrashBoundary } from './src/screens/account/CrashBoundary';
import type { Services } from './src/services/services';
import { PreferencesProvider, usePreferences } from './src/store/preferences';
import { QueryProvider } from './src/store/queries';
import { ServicesProvider } from './src/store/services';
import { SessionProvider } from './src/store/session';
import { PaletteProvider } from './src/theme/palette';

interface Props {
  services: Services;
  /** Added to the options of every stack. */
  stackOptions?: NativeStackNavigationOptions;
}

export function App({ services, stackOptions }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider value={services}>
          <PreferencesProvider>
            <Look>
              <Data>
                <CrashBoundary>
                  <Root stackOptions={stackOptions} />
                </CrashBoundary>
              </Data>
            </Look>
          </PreferencesProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Look({ children }: { children: ReactNode }): ReactNode {
  const [{ theme }] = usePreferences();
  return (
    <PaletteProvider mode={theme}>
      <WordingProvider>
        <ToastHost>{children}</ToastHost>
      </WordingProvider>
    </PaletteProvider>
  );
}

function Data({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const showToast = useShowToast();
  return (
    <QueryProvider onSaveFailed={() => showToast(t('common.saveFailed'))}>
      <SessionProvider>{children}</SessionProvider>
    </QueryProvider>
  );
}
