import type { Announce } from './types';

const ANNOUNCEMENT_LIFETIME_MS = 5000;

// Screen readers observe only a live region that existed before its content changed.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText =
  'position:absolute;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

/** The message is a label, not text, so that find-in-page does not match it a second time. */
export const announce: Announce = (message) => {
  const announcement = document.createElement('div');
  announcement.setAttribute('role', 'note');
  announcement.setAttribute('aria-label', message);
  liveRegion.append(announcement);
  setTimeout(() => announcement.remove(), ANNOUNCEMENT_LIFETIME_MS);
};
