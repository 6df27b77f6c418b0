import type { ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardChangesSheetProps {
  /** Names what would be lost. */
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ message, onDiscard, onClose }: DiscardChangesSheetProps): ReactNode {
  return (
    <ConfirmSheet
      isDestructive
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
