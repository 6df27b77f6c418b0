import type { Equipment, Pattern } from './exercise';

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbells',
  machine: 'Machine',
  cable: 'Cable',
  smith: 'Smith machine',
  kettlebell: 'Kettlebell',
  band: 'Band',
  pullUpBar: 'Pull-up and dip bars',
  bodyweight: 'Bodyweight',
  other: 'Other',
};

export const PATTERN_LABELS: Record<Pattern, string> = {
  squat: 'Squat',
  hinge: 'Hinge',
  press: 'Press',
  pull: 'Pull',
  accessory: 'Accessory',
};
