import type { Sharing } from './types';

/** The browser reads the object URL after the click has returned. */
const REVOKE_DELAY_MS = 60_000;

export const sharing: Sharing = {
  async shareText(title, text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await navigator.share({ title, text });
    } catch (error) {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!isDismissed) {
        throw error;
      }
    }
    return 'shared';
  },

  shareTextFile: ({ text, ...file }) => sharing.shareFile({ ...file, content: text }),

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
  },
};
