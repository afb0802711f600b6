import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

// Without `flex: 1` a card on the web grows with its content instead of scrolling.
const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
