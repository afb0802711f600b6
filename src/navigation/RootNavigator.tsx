import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import { lazyScreen } from './lazyScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const FaceToFaceScreen = lazyScreen(
  () => import('../screens/Interpret/FaceToFaceScreen'),
  'FaceToFaceScreen',
  { isPrefetched: true },
);
const SimultaneousScreen = lazyScreen(
  () => import('../screens/Simultaneous/SimultaneousScreen'),
  'SimultaneousScreen',
  { isPrefetched: true },
);
const DialectsScreen = lazyScreen(() => import('../screens/Dialects/DialectsScreen'), 'DialectsScreen');
const DialectScreen = lazyScreen(() => import('../screens/Dialects/DialectScreen'), 'DialectScreen');
const NoteScreen = lazyScreen(() => import('../screens/Notes/NoteScreen'), 'NoteScreen', {
  isPrefetched: true,
});

const Stack = createStackNavigator<RootStackParamList>();

// Without `flex: 1` a card on the web grows with its content instead of scrolling.
const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FaceToFace" component={FaceToFaceScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Simultaneous" component={SimultaneousScreen} />
      <Stack.Screen name="Dialects" component={DialectsScreen} />
      <Stack.Screen name="Dialect" component={DialectScreen} />
      <Stack.Screen name="Note" component={NoteScreen} getId={({ params }) => params.conversationId} />
    </Stack.Navigator>
  );
}
