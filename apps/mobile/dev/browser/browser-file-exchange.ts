import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange } from '../../src/platform/file-exchange';

/** Uses the browser's file chooser, and downloads a file in place of the share sheet. */
export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null;
  },
  shareFile({ name, mimeType, parts }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...parts], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  deleteCachedFiles: () => undefined,
};
