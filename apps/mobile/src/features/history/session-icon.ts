import type { SessionSummary } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { SPORT_ICONS } from '../../ui/sport-icons';

export function getSessionIcon({
  kind,
  cardio: [entry],
}: Pick<SessionSummary, 'kind' | 'cardio'>): LucideIcon {
  return kind === 'cardio' && entry ? SPORT_ICONS[entry.sport] : Dumbbell;
}
