import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useAppStore, useStores } from '@/hooks/appContext';
import { ChecklistScreen } from '@/screens/ChecklistScreen';
import { CirclesScreen } from '@/screens/CirclesScreen';
import { MapScreen } from '@/screens/MapScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import type { Stores } from '@/stores/createStores';
import { renderCatalogLayout } from './CatalogGate';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function getInitialTab({ catalog, checklistView }: Stores): keyof TabParamList {
  if (!catalog.getState().catalog) {
    return 'Settings';
  }
  return checklistView.getState().entryCount > 0 ? 'Checklist' : 'Circles';
}

export function TabNavigator() {
  const stores = useStores();
  const [initialTab] = useState(() => getInitialTab(stores));
  const hasCatalog = useAppStore('catalog', state => state.catalog !== null);
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      // Android's back button must not open a disabled tab.
      backBehavior={hasCatalog ? 'initialRoute' : 'none'}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Group screenLayout={renderCatalogLayout}>
        <Tab.Screen name="Circles" component={CirclesScreen} />
        <Tab.Screen name="Checklist" component={ChecklistScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Search" component={SearchScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
