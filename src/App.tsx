import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppearanceProvider } from '@/components/AppearanceProvider';
import { CircleSheets } from '@/components/CircleSheets';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LoadError } from '@/components/LoadError';
import { DEFAULT_SETTINGS } from '@/domain/preferences';
import {
  AppContext,
  useAppStore,
  useServices,
  type AppDependencies,
} from '@/hooks/appContext';
import { useFlushMemosInBackground } from '@/hooks/useFlushMemosInBackground';
import { useQuery } from '@/hooks/useQuery';
import { launchOnce } from '@/launchOnce';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters } from '@/platform/types';
import { createServices } from '@/services/createServices';
import { createStores } from '@/stores/createStores';
import { Screen } from '@/ui/Screen';
import { SheetProvider } from '@/ui/SheetProvider';

interface Props {
  apiUrl: string;
  adapters: Adapters;
}

async function launchApp(
  apiUrl: string,
  adapters: Adapters,
): Promise<AppDependencies> {
  const services = await createServices(apiUrl, adapters);
  const stores = createStores(services);
  await stores.startup.getState().startApp();
  return { services, stores };
}

export function App({ apiUrl, adapters }: Props) {
  const launch = useQuery(
    useCallback(
      () => launchOnce(adapters, () => launchApp(apiUrl, adapters)),
      [apiUrl, adapters],
    ),
  );

  useEffect(() => {
    if (launch.status !== 'loading') {
      void adapters.splashScreen.hide();
    }
  }, [adapters, launch.status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {launch.status === 'ready' && (
            <AppContext value={launch.data}>
              <LaunchedApp />
            </AppContext>
          )}
          {launch.status === 'failed' && (
            <AppearanceProvider
              settings={DEFAULT_SETTINGS}
              locale={adapters.locale}
            >
              <StartupError onRetry={launch.retryQuery} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function LaunchedApp() {
  const { locale } = useServices().adapters;
  const settings = useAppStore('settings', state => state.values);
  const hasFailed = useAppStore('startup', state => state.status === 'failed');
  const startApp = useAppStore('startup', state => state.startApp);
  useFlushMemosInBackground();
  return (
    <AppearanceProvider settings={settings} locale={locale}>
      <ErrorBoundary>
        {hasFailed ? (
          <StartupError onRetry={() => void startApp()} />
        ) : (
          <SheetProvider>
            <RootNavigator />
            <CircleSheets />
          </SheetProvider>
        )}
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

function StartupError({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen>
      <LoadError onRetry={onRetry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
