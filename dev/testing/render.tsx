import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LaunchedApp } from '@/App';
import { AppearanceProvider } from '@/components/AppearanceProvider';
import { CircleSheets } from '@/components/CircleSheets';
import { AppContext } from '@/hooks/appContext';
import { CatalogGate } from '@/navigation/CatalogGate';
import { SheetProvider } from '@/ui/SheetProvider';
import type { TestApp } from './launchTestApp';

const LAST_FRAME_MS = 50;

// Screens wait for a real server and real SQLite, which a busy machine slows down.
configure({ asyncUtilTimeout: 15_000 });

// That I/O completes between a test's steps, where no `act` call can enclose it. Tests wait for
// its results with `findBy` and `waitFor`, so React must not expect every update inside `act`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Unmounting schedules a Reanimated frame, which must run before Jest removes the globals.
afterAll(() => new Promise(resolve => setTimeout(resolve, LAST_FRAME_MS)));

const Stack = createNativeStackNavigator();

function renderWithProviders(
  { services, stores }: TestApp,
  children: ReactNode,
) {
  return render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={{ services, stores }}>{children}</AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

/** Renders the whole app, with its navigators, on `app.stores`. */
export function renderApp(app: TestApp) {
  return renderWithProviders(app, <LaunchedApp />);
}

/** Renders `element` as the only screen, with the app's sheets. Use `renderApp` to test navigation. */
export function renderScreen(
  app: TestApp,
  element: ReactNode,
  routeParams?: object,
) {
  const hasCatalog = app.stores.catalog.getState().catalog !== null;
  return renderWithProviders(
    app,
    <AppearanceProvider
      settings={app.stores.settings.getState().values}
      locale={app.adapters.locale}
    >
      <SheetProvider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Screen" initialParams={routeParams}>
              {() =>
                hasCatalog ? <CatalogGate>{element}</CatalogGate> : element
              }
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <CircleSheets />
      </SheetProvider>
    </AppearanceProvider>,
  );
}
