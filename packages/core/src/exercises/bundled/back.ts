import { ASSISTED, LIFTS_BODYWEIGHT, type Movement } from './movement';

export const BACK_MOVEMENTS: Movement[] = [
  {
    pattern: 'pull',
    primaryMuscles: ['upperBack', 'lats'],
    secondaryMuscles: ['biceps', 'forearms', 'lowerBack'],
    variants: {
      'barbell-row': ['Barbell row', 'barbell', ['Bent-over row']],
      'pendlay-row': ['Pendlay row', 'barbell'],
      'underhand-barbell-row': ['Underhand barbell row', 'barbell', ['Underhand bent-over row', 'Yates row']],
      'bent-over-dumbbell-row': ['Bent-over dumbbell row', 'dumbbell'],
      't-bar-row': ['T-bar row', 'machine'],
    },
  },
  {
    pattern: 'pull',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['upperBack', 'biceps', 'forearms'],
    variants: {
      'dumbbell-row': [
        'Dumbbell row',
        'dumbbell',
        ['Single-arm dumbbell row', 'Single-arm bent-over dumbbell row'],
      ],
      'kettlebell-row': ['Kettlebell row', 'kettlebell', ['Single-arm kettlebell row']],
      'renegade-row': ['Renegade row', 'dumbbell'],
      'single-arm-cable-row': ['Single-arm cable row', 'cable', ['Unilateral cable row']],
      'machine-high-row': ['Machine high row', 'machine', ['High row', 'Iso-lateral high row']],
      'machine-low-row': ['Machine low row', 'machine', ['Low row', 'Iso-lateral low row']],
    },
  },
  {
    pattern: 'pull',
    primaryMuscles: ['upperBack'],
    secondaryMuscles: ['lats', 'biceps', 'shoulders'],
    variants: {
      'seated-cable-row': [
        'Seated cable row',
        'cable',
        ['Cable row', 'V-grip seated cable row', 'Close-grip seated cable row'],
      ],
      'straight-bar-cable-row': ['Straight-bar cable row', 'cable', ['Bar-grip seated cable row']],
      'wide-grip-cable-row': [
        'Wide-grip cable row',
        'cable',
        ['Wide-grip seated cable row', 'Wide-bar seated cable row'],
      ],
      'machine-row': ['Machine row', 'machine', ['Seated machine row']],
      'iso-lateral-row': ['Iso-lateral row', 'machine', ['Hammer Strength row']],
      'chest-supported-dumbbell-row': [
        'Chest-supported dumbbell row',
        'dumbbell',
        ['Incline dumbbell row', 'Chest-supported incline dumbbell row'],
      ],
      'seal-row': ['Seal row', 'barbell'],
      'smith-machine-row': ['Smith machine row', 'smith', ['Smith bent-over row']],
      'band-row': ['Band row', 'band', ['Seated band row']],
      'inverted-row': ['Inverted row', 'bodyweight', ['Australian pull-up']],
    },
  },
  {
    pattern: 'pull',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['biceps', 'upperBack', 'forearms'],
    variants: {
      'pull-up': ['Pull-up', 'pullUpBar', ['Weighted pull-up'], LIFTS_BODYWEIGHT],
      'chin-up': ['Chin-up', 'pullUpBar', ['Weighted chin-up'], LIFTS_BODYWEIGHT],
      'wide-grip-pull-up': ['Wide-grip pull-up', 'pullUpBar', [], LIFTS_BODYWEIGHT],
      'neutral-grip-pull-up': ['Neutral-grip pull-up', 'pullUpBar', [], LIFTS_BODYWEIGHT],
      'assisted-pull-up': ['Assisted pull-up', 'machine', [], ASSISTED],
      'assisted-chin-up': ['Assisted chin-up', 'machine', [], ASSISTED],
      'band-assisted-pull-up': ['Band-assisted pull-up', 'band', ['Band pull-up']],
      'muscle-up': ['Muscle-up', 'pullUpBar'],
      'lat-pulldown': ['Lat pulldown', 'cable', ['Front lat pulldown']],
      'close-grip-lat-pulldown': [
        'Close-grip lat pulldown',
        'cable',
        ['V-grip lat pulldown', 'V-bar lat pulldown'],
      ],
      'wide-grip-lat-pulldown': ['Wide-grip lat pulldown', 'cable'],
      'underhand-lat-pulldown': ['Underhand lat pulldown', 'cable', ['Reverse-grip lat pulldown']],
      'single-arm-lat-pulldown': ['Single-arm lat pulldown', 'cable', ['Unilateral lat pulldown']],
      'machine-lat-pulldown': ['Machine lat pulldown', 'machine'],
      'iso-lateral-lat-pulldown': ['Iso-lateral lat pulldown', 'machine', ['Iso-lateral front lat pulldown']],
      'band-lat-pulldown': ['Band lat pulldown', 'band'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['lats'],
    secondaryMuscles: ['triceps', 'chest'],
    variants: {
      'straight-arm-pulldown': [
        'Straight-arm pulldown',
        'cable',
        ['Rope straight-arm pulldown', 'Cable pullover'],
      ],
      'machine-pullover': ['Machine pullover', 'machine'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['traps'],
    secondaryMuscles: ['forearms'],
    variants: {
      'barbell-shrug': ['Barbell shrug', 'barbell'],
      'dumbbell-shrug': ['Dumbbell shrug', 'dumbbell'],
      'smith-machine-shrug': ['Smith machine shrug', 'smith'],
      'machine-shrug': ['Machine shrug', 'machine'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['lowerBack'],
    secondaryMuscles: ['glutes', 'hamstrings'],
    variants: {
      'back-extension': ['Back extension', 'bodyweight', ['Hyperextension']],
      'machine-back-extension': ['Machine back extension', 'machine', ['Lower back machine']],
      superman: ['Superman', 'bodyweight'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['neck'],
    secondaryMuscles: ['traps'],
    variants: {
      'neck-curl': ['Neck curl', 'other', ['Neck flexion']],
      'neck-extension': ['Neck extension', 'other'],
    },
  },
];
