import type { SaveFile } from './types';

/** The server sends the file as an attachment, so the page stays open. */
export const saveFile: SaveFile = async ({ url, name }) => {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
};
