/** Returns the address of the app's web version without a trailing slash, if there is one. */
export type GetWebAppUrl = () => string | undefined;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** A Blob in browsers; on phones, the descriptor from which React Native streams a local file. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface FileDownload {
  url: string;
  name: string;
  /** Receives a fraction from 0 to 1. Browsers show their own progress instead. */
  onProgress: (progress: number) => void;
}

/** Downloads a file and hands it to the user. */
export type SaveFile = (download: FileDownload) => Promise<void>;
