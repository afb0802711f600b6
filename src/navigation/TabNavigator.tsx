import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { InterpretScreen } from '../screens/Interpret/InterpretScreen';
import { lazyScreen } from './lazyScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useReminderNavigation } from './useReminderNavigation';

const RoomsScreen = lazyScreen(() => import('../screens/Rooms/RoomsScreen'), 'RoomsScreen', {
  isPrefetched: true,
});
const CompanionScreen = lazyScreen(() => import('../screens/Companion/CompanionScreen'), 'CompanionScreen', {
  isPrefetched: true,
});
const NotesScreen = lazyScreen(() => import('../screens/Notes/NotesScreen'), 'NotesScreen', {
  isPrefetched: true,
});
const SettingsScreen = lazyScreen(() => import('../screens/Settings/SettingsScreen'), 'SettingsScreen', {
  isPrefetched: true,
});

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Interpret" component={InterpretScreen} />
      <Tab.Screen name="Rooms" component={RoomsScreen} />
      <Tab.Screen name="Companion" component={CompanionScreen} />
      <Tab.Screen name="Notes" component={NotesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
