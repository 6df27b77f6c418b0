import { formatWeight, type LoadContext } from '@tracker/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';

interface UnusualLoadSheetProps {
  kg: number;
  heaviestKg: number;
  context: LoadContext;
  onConfirm: () => void;
  onClose: () => void;
}

export function UnusualLoadSheet({
  kg,
  heaviestKg,
  context,
  onConfirm,
  onClose,
}: UnusualLoadSheetProps): ReactNode {
  const formatLoad = (loadKg: number): string => `${formatWeight(loadKg, context.unit)} ${context.unit}`;
  return (
    <ConfirmSheet
      title={`Is ${formatLoad(kg)} right?`}
      message={`The most you’ve logged for ${context.exercise.name} is ${formatLoad(heaviestKg)}. A typo would count toward your records.`}
      confirmLabel={`Yes, ${formatLoad(kg)}`}
      cancelLabel="Change weight"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
