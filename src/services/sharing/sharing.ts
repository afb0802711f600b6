import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { withSystemDialog } from '../feedback/systemDialog';
import { toLocalFileName } from './localFileName';
import type { Sharing } from './types';

/** Android fails an intent of about 500 KB, so longer text is shared as a file. */
const MAX_INLINE_TEXT_LENGTH = 50_000;
const MAX_FILE_NAME_LENGTH = 60;

export const sharing: Sharing = {
  async shareText(title, text) {
    if (text.length > MAX_INLINE_TEXT_LENGTH) {
      const name = `${[...title].slice(0, MAX_FILE_NAME_LENGTH).join('')}.txt`;
      await sharing.shareTextFile({ name, mimeType: 'text/plain', text });
    } else {
      await withSystemDialog(() => Share.share({ title, message: text }, { subject: title }));
    }
    return 'shared';
  },

  shareTextFile: ({ text, ...file }) => sharing.shareFile({ ...file, content: text }),

  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, toLocalFileName(name));
    file.create({ overwrite: true });
    file.write(content);
    await withSystemDialog(() => shareAsync(file.uri, { mimeType }));
  },
};
