import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { runSilently } from '../background-task';
import type { FileExchange } from '../file-exchange';
import { yieldToUi } from '../yield-to-ui';

const WRITE_BUFFER_LENGTH = 128 * 1024;
const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies each picked file here on both platforms, and never deletes it. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Replaces the previous export. It cannot be deleted earlier, because the receiving app may still read it. */
function createExportFile(name: string): File {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, name);
  file.create();
  return file;
}

async function writeParts(file: File, parts: Iterable<string>): Promise<void> {
  let buffer = '';
  for (const part of parts) {
    buffer += part;
    if (buffer.length < WRITE_BUFFER_LENGTH) continue;
    file.write(buffer, { append: true });
    buffer = '';
    await yieldToUi();
  }
  file.write(buffer, { append: true });
}

export function createDeviceFileExchange(): FileExchange {
  return {
    async pickFile() {
      // Android's file providers give CSV files many MIME types, so a filter would hide valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readText: () => file.text() };
    },
    async shareFile({ name, mimeType, parts }) {
      const file = createExportFile(name);
      await writeParts(file, parts);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    deleteCachedFiles() {
      for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        runSilently(`Deleting the cache directory ${name}`, () => deleteCacheDirectory(name));
      }
    },
  };
}
