import type { Equipment, Muscle, Pattern, TrackingType } from './exercise';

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

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  shoulders: 'Shoulders',
  triceps: 'Triceps',
  biceps: 'Biceps',
  forearms: 'Forearms',
  lats: 'Lats',
  upperBack: 'Upper back',
  traps: 'Traps',
  lowerBack: 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  abductors: 'Abductors',
  calves: 'Calves',
  neck: 'Neck',
};

export const TRACKING_LABELS: Record<TrackingType, string> = {
  weightReps: 'Weight and reps',
  bodyweight: 'Bodyweight reps',
  assisted: 'Assisted reps',
  duration: 'Time',
  distanceDuration: 'Distance and time',
};
