import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { RootStackParamList, TabParamList } from '@/navigation/routes';

type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** The app's navigation targets, from any screen. */
export function useAppNavigation() {
  const navigation = useNavigation<RootNavigation>();
  return useMemo(
    () => ({
      goBack: () => navigation.goBack(),
      openCircle: (circleId: number, circleIds: number[]) =>
        navigation.navigate('CircleDetail', { circleId, circleIds }),
      openColorLabels: () => navigation.navigate('ColorLabels'),
      openTab: (screen: keyof TabParamList) =>
        navigation.navigate('Tabs', { screen }, { pop: true }),
      openMapAt: (focusedCircleId: number) =>
        navigation.navigate(
          'Tabs',
          { screen: 'Map', params: { focusedCircleId } },
          { pop: true },
        ),
    }),
    [navigation],
  );
}
