import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { useStartSheet } from './use-start-sheet';

interface StartPromptProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  actionLabel?: string;
}

/** An empty state whose action opens the Start sheet. */
export function StartPrompt({ actionLabel = 'Start workout', ...props }: StartPromptProps): ReactNode {
  const { openStartSheet, startSheet } = useStartSheet();
  return (
    <>
      <EmptyState {...props} action={{ label: actionLabel, onPress: openStartSheet }} />
      {startSheet}
    </>
  );
}
