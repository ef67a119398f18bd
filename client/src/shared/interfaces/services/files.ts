export interface ClipDownload {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress(writtenBytes: number): void;
}

export interface ClipFileService {
  /** Resolves to the size of the written file. A rejection can leave a partial file. */
  downloadFile(download: ClipDownload): Promise<number>;
  getPlayableUri(fileName: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file doesn't exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Asks for a directory and writes there. Resolves to false when the user cancels. */
  saveFile(fileName: string, text: string): Promise<boolean>;
}
