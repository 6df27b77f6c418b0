import { formatCount, type PastImport } from '@tracker/core';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { attemptSave, showToast } from '../../ui/toast';
import { undoImport } from './undo-import';

interface UndoImportSheetProps {
  pastImport: PastImport;
  onClose: () => void;
  onUndone?: () => void;
}

export function UndoImportSheet({ pastImport, onClose, onUndone }: UndoImportSheetProps): ReactNode {
  const { store } = useAccount();
  const workouts = formatCount(pastImport.sessionIds.length, 'workout');

  function confirmUndo(): void {
    onClose();
    if (!attemptSave(() => undoImport(store, pastImport.importedAt))) return;
    showToast(`Removed ${workouts}`);
    onUndone?.();
  }

  return (
    <ConfirmSheet
      isDestructive
      title="Undo this import?"
      message="Its workouts leave all your devices, with their records and any edits you made to them. Everything else stays, and you can import the file again."
      confirmLabel={`Remove ${workouts}`}
      cancelLabel="Keep the import"
      onConfirm={confirmUndo}
      onClose={onClose}
    />
  );
}
