import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenHeader } from '../../ui/screen';
import { useBackHandler } from '../../ui/use-back-handler';

/** The header of a step after the first. Android's back button also calls `onBack`. */
export function StepHeader({ title, onBack }: { title?: string; onBack: () => void }): ReactNode {
  useBackHandler(onBack, useIsFocused());
  return <ScreenHeader title={title} onBack={onBack} />;
}
