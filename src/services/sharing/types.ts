export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  /** Opens the share sheet. A browser without one copies `text` to the clipboard instead. */
  shareText(title: string, text: string): Promise<'shared' | 'copied'>;
  /** Opens the share sheet on phones, and downloads `file` in browsers. */
  shareFile(file: FileContent): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
}
