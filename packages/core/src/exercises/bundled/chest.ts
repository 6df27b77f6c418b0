import { LIFTS_BODYWEIGHT, type Movement } from './movement';

export const CHEST_MOVEMENTS: Movement[] = [
  {
    pattern: 'press',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'shoulders'],
    variants: {
      'bench-press': ['Bench press', 'barbell', ['Flat bench press', 'Barbell chest press']],
      'paused-bench-press': ['Paused bench press', 'barbell'],
      'wide-grip-bench-press': ['Wide-grip bench press', 'barbell'],
      'floor-press': ['Floor press', 'barbell'],
      'incline-bench-press': ['Incline bench press', 'barbell', ['Incline barbell press']],
      'decline-bench-press': ['Decline bench press', 'barbell', ['Decline barbell press']],
      'dumbbell-bench-press': ['Dumbbell bench press', 'dumbbell', ['Dumbbell chest press']],
      'incline-dumbbell-press': [
        'Incline dumbbell press',
        'dumbbell',
        ['Incline dumbbell bench press', 'Incline dumbbell chest press'],
      ],
      'decline-dumbbell-press': ['Decline dumbbell press', 'dumbbell', ['Decline dumbbell bench press']],
      'dumbbell-floor-press': ['Dumbbell floor press', 'dumbbell'],
      'smith-machine-bench-press': ['Smith machine bench press', 'smith'],
      'smith-machine-incline-press': ['Smith machine incline press', 'smith', ['Smith incline bench press']],
      'machine-chest-press': [
        'Machine chest press',
        'machine',
        ['Chest press', 'Seated machine chest press', 'Machine bench press'],
      ],
      'machine-incline-press': [
        'Machine incline press',
        'machine',
        ['Incline chest press', 'Machine incline bench press'],
      ],
      'machine-decline-press': [
        'Machine decline press',
        'machine',
        ['Decline chest press', 'Machine decline bench press'],
      ],
      'iso-lateral-chest-press': ['Iso-lateral chest press', 'machine', ['Hammer Strength chest press']],
      'iso-lateral-bench-press': [
        'Iso-lateral bench press',
        'machine',
        ['Iso-lateral horizontal bench press'],
      ],
    },
  },
  {
    pattern: 'press',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'shoulders', 'abs'],
    variants: {
      'push-up': ['Push-up', 'bodyweight', ['Press-up']],
      'incline-push-up': ['Incline push-up', 'bodyweight'],
      'decline-push-up': ['Decline push-up', 'bodyweight'],
      'kneeling-push-up': ['Kneeling push-up', 'bodyweight', ['Knee push-up']],
    },
  },
  {
    pattern: 'press',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps', 'shoulders'],
    variants: {
      'chest-dip': ['Chest dip', 'pullUpBar', [], LIFTS_BODYWEIGHT],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['chest'],
    secondaryMuscles: ['shoulders'],
    variants: {
      'dumbbell-fly': ['Dumbbell fly', 'dumbbell'],
      'incline-dumbbell-fly': ['Incline dumbbell fly', 'dumbbell'],
      'cable-crossover': ['Cable crossover', 'cable', ['Cable fly', 'Cable fly crossover']],
      'low-cable-fly': ['Low cable fly', 'cable', ['Low cable crossover', 'Low cable fly crossover']],
      'machine-fly': ['Machine fly', 'machine'],
      'pec-deck': ['Pec deck', 'machine', ['Butterfly', 'Butterfly pec deck']],
      'band-fly': ['Band fly', 'band'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['chest', 'lats'],
    secondaryMuscles: ['triceps'],
    variants: {
      'dumbbell-pullover': ['Dumbbell pullover', 'dumbbell'],
    },
  },
];
