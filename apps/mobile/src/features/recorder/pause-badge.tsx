import type { RecordingPhase } from '@tracker/core';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

export const PAUSE_LABELS: Record<RecordingPhase, string | null> = {
  recording: null,
  paused: 'Paused',
  autoPaused: 'Auto-paused',
};

export function PauseBadge({ phase }: { phase: RecordingPhase }): ReactNode {
  const label = PAUSE_LABELS[phase];
  return label !== null && <Badge tone="warning" icon={Pause} label={label} />;
}
