import type { FileExchange, PickedFile } from '../../src/platform/file-exchange';

interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FakeFileExchange extends FileExchange {
  /** The files that are still cached, oldest first. */
  sharedFiles: SharedFile[];
  /** Sets the file that the picker returns. Until then, the picker is cancelled. */
  setPickedFile(text: string, overrides?: Partial<PickedFile>): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    sharedFiles,
    setPickedFile(text, overrides) {
      pickedFile = {
        name: 'workouts.csv',
        byteCount: text.length,
        readText: () => Promise.resolve(text),
        ...overrides,
      };
    },
    pickFile: () => Promise.resolve(pickedFile),
    shareFile({ name, mimeType, parts }) {
      sharedFiles.push({ name, mimeType, text: [...parts].join('') });
      return Promise.resolve();
    },
    deleteCachedFiles() {
      sharedFiles.length = 0;
    },
  };
}
