import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Interpret: undefined;
  /** `code` comes from a room link and starts joining. */
  Rooms: { code?: string } | undefined;
  /** `draft` prefills the composer. */
  Companion: { draft?: string } | undefined;
  Notes: undefined;
  Settings: undefined;
};

export type LinkEmailParamList = {
  Address: undefined;
  Code: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FaceToFace: undefined;
  Simultaneous: undefined;
  Call: { roomId: string; kind: 'voice' | 'video' };
  Plus: undefined;
  Room: { roomId: string };
  Memories: undefined;
  Note: { conversationId: string };
  Instructions: undefined;
  WordChain: undefined;
  Riddles: undefined;
  Songs: undefined;
  Song: { songId: string };
  Glossaries: undefined;
  Glossary: { glossaryId: string };
  ImportTerms: { glossaryId: string };
  Dialects: undefined;
  Dialect: { dialect: string };
  LinkEmail: NavigatorScreenParams<LinkEmailParamList> | undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

// React Navigation types useNavigation() through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
