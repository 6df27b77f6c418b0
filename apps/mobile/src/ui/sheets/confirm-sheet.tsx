import type { ReactNode } from 'react';
import { ErrorText } from '../banner';
import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  /** States the consequences. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isBusy,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorText message={error} />
      <Column gap={8} style={{ paddingTop: 8 }}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
