import type { ScoreComponent } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Wind from 'lucide-react-native/icons/wind';

export const COMPONENT_ICONS: Record<ScoreComponent, LucideIcon> = {
  activity: Flame,
  aerobic: Wind,
  strength: Dumbbell,
  recovery: HeartPulse,
  wellness: Moon,
};
