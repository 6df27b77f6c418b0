import type { FileExchange, OutgoingFile } from '../../platform/file-exchange';
import { showToast } from '../../ui/toast';

/** Opens the share sheet for `file`, and tells the user if that fails. */
export async function shareExport(fileExchange: FileExchange, file: OutgoingFile): Promise<void> {
  try {
    await fileExchange.shareFile(file);
  } catch {
    showToast('The export couldn’t be shared. Free up some space on your phone and try again.');
  }
}
