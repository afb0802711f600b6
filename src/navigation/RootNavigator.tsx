import { createStackNavigator } from '@react-navigation/stack';

import { lazyScreen } from './lazyScreen';
import { stackScreenOptions } from './stackScreenOptions';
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
const InstructionsScreen = lazyScreen(
  () => import('../screens/Companion/InstructionsScreen'),
  'InstructionsScreen',
);
const WordChainScreen = lazyScreen(() => import('../screens/Games/WordChainScreen'), 'WordChainScreen');
const RiddlesScreen = lazyScreen(() => import('../screens/Games/RiddlesScreen'), 'RiddlesScreen');
const SongsScreen = lazyScreen(() => import('../screens/Songs/SongsScreen'), 'SongsScreen');
const SongScreen = lazyScreen(() => import('../screens/Songs/SongScreen'), 'SongScreen');
const GlossariesScreen = lazyScreen(
  () => import('../screens/Glossary/GlossariesScreen'),
  'GlossariesScreen',
  { isPrefetched: true },
);
const GlossaryScreen = lazyScreen(() => import('../screens/Glossary/GlossaryScreen'), 'GlossaryScreen', {
  isPrefetched: true,
});
const ImportTermsScreen = lazyScreen(
  () => import('../screens/Glossary/ImportTermsScreen'),
  'ImportTermsScreen',
  { isPrefetched: true },
);
const RoomScreen = lazyScreen(() => import('../screens/Room/RoomScreen'), 'RoomScreen', {
  isPrefetched: true,
});
const DialectsScreen = lazyScreen(() => import('../screens/Dialects/DialectsScreen'), 'DialectsScreen');
const DialectScreen = lazyScreen(() => import('../screens/Dialects/DialectScreen'), 'DialectScreen');
const NoteScreen = lazyScreen(() => import('../screens/Notes/NoteScreen'), 'NoteScreen', {
  isPrefetched: true,
});
const MemoriesScreen = lazyScreen(() => import('../screens/Memories/MemoriesScreen'), 'MemoriesScreen', {
  isPrefetched: true,
});
const LinkEmailScreen = lazyScreen(() => import('../screens/Settings/LinkEmailScreen'), 'LinkEmailScreen');
const LicensesScreen = lazyScreen(() => import('../screens/Settings/LicensesScreen'), 'LicensesScreen');
const CallScreen = lazyScreen(() => import('../screens/Call/CallScreen'), 'CallScreen');
const PlusScreen = lazyScreen(() => import('../screens/Plus/PlusScreen'), 'PlusScreen');

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={stackScreenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="FaceToFace" component={FaceToFaceScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Simultaneous" component={SimultaneousScreen} />
      <Stack.Screen name="Instructions" component={InstructionsScreen} />
      <Stack.Screen name="WordChain" component={WordChainScreen} />
      <Stack.Screen name="Riddles" component={RiddlesScreen} />
      <Stack.Screen name="Songs" component={SongsScreen} />
      <Stack.Screen name="Song" component={SongScreen} />
      <Stack.Screen name="Glossaries" component={GlossariesScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="ImportTerms" component={ImportTermsScreen} />
      <Stack.Screen name="Room" component={RoomScreen} />
      <Stack.Screen name="Dialects" component={DialectsScreen} />
      <Stack.Screen name="Dialect" component={DialectScreen} />
      <Stack.Screen name="Note" component={NoteScreen} getId={({ params }) => params.conversationId} />
      <Stack.Screen name="Memories" component={MemoriesScreen} />
      <Stack.Screen name="LinkEmail" component={LinkEmailScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Call" component={CallScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Plus" component={PlusScreen} />
    </Stack.Navigator>
  );
}
