import type { LinkingOptions } from '@react-navigation/native';

import { getWebAppUrl } from '../services/rooms/webAppUrl';
import type { RootStackParamList } from './types';

const webAppUrl = getWebAppUrl();

/** The path of each screen, for maju:// links on phones and for the address bar on the web. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: webAppUrl ? ['maju://', webAppUrl] : ['maju://'],
  config: {
    // A linked screen opens on top of the tabs, so that going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Interpret: '',
          Rooms: { path: 'rooms', alias: ['join/:code'] },
          Companion: 'companion',
          Notes: 'notes',
          Settings: 'settings',
        },
      },
      FaceToFace: 'face-to-face',
      Simultaneous: 'listen',
      Call: 'rooms/:roomId/call',
      Plus: 'plus',
      Room: 'rooms/:roomId',
      Memories: 'memories',
      Note: 'notes/:conversationId',
      Instructions: 'companion/instructions',
      WordChain: 'companion/word-chain',
      Riddles: 'companion/riddles',
      Songs: 'songs',
      Song: 'songs/:songId',
      Glossaries: 'glossaries',
      Glossary: 'glossaries/:glossaryId',
      ImportTerms: 'glossaries/:glossaryId/import',
      Dialects: 'dialects',
      Dialect: 'dialects/:dialect',
      LinkEmail: { screens: { Address: 'settings/email', Code: 'settings/email/code' } },
      Licenses: 'settings/licenses',
    },
  },
};
