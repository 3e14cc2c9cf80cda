import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStore } from '@/hooks/appContext';
import { CircleDetailScreen } from '@/screens/CircleDetailScreen';
import { ColorLabelsScreen } from '@/screens/ColorLabelsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { useTheme } from '@/theme/theme';
import { renderCatalogLayout } from './CatalogGate';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const userId = useAppStore('startup', state => state.userId);
  const isMotionReduced = useReducedMotion();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background },
    };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {userId === null ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : (
          <Stack.Group navigationKey={userId}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="CircleDetail"
              component={CircleDetailScreen}
              layout={renderCatalogLayout}
            />
            <Stack.Screen name="ColorLabels" component={ColorLabelsScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
