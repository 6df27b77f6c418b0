export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The text of the file. Each part is produced when it is read, so a large file need not fit in memory. */
  parts: Iterable<string>;
}

export interface FileExchange {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `file` and opens the share sheet. Resolves when the sheet closes, whatever the user chose. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the app's copies of picked and shared files. It never throws. */
  deleteCachedFiles(): void;
}
