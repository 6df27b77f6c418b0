import { type Movement } from './movement';

export const SHOULDER_MOVEMENTS: Movement[] = [
  {
    pattern: 'press',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['triceps', 'traps'],
    variants: {
      'overhead-press': [
        'Overhead press',
        'barbell',
        ['OHP', 'Military press', 'Strict press', 'Strict military press', 'Standing barbell shoulder press'],
      ],
      'seated-barbell-press': ['Seated barbell press', 'barbell', ['Seated barbell shoulder press']],
      'push-press': ['Push press', 'barbell'],
      'dumbbell-shoulder-press': [
        'Dumbbell shoulder press',
        'dumbbell',
        ['Standing dumbbell overhead press'],
      ],
      'seated-dumbbell-press': ['Seated dumbbell press', 'dumbbell', ['Seated dumbbell shoulder press']],
      'arnold-press': ['Arnold press', 'dumbbell'],
      'machine-shoulder-press': ['Machine shoulder press', 'machine', ['Seated machine shoulder press']],
      'plate-loaded-shoulder-press': [
        'Plate-loaded shoulder press',
        'machine',
        ['Iso-lateral shoulder press'],
      ],
      'smith-machine-shoulder-press': [
        'Smith machine shoulder press',
        'smith',
        ['Seated Smith overhead press'],
      ],
      'kettlebell-shoulder-press': ['Kettlebell shoulder press', 'kettlebell', ['Kettlebell press']],
      'band-shoulder-press': ['Band shoulder press', 'band'],
      'landmine-press': ['Landmine press', 'other'],
      'pike-push-up': ['Pike push-up', 'bodyweight'],
      'handstand-push-up': ['Handstand push-up', 'bodyweight', ['HSPU']],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['traps'],
    variants: {
      'dumbbell-lateral-raise': ['Dumbbell lateral raise', 'dumbbell'],
      'seated-lateral-raise': ['Seated lateral raise', 'dumbbell'],
      'cable-lateral-raise': ['Cable lateral raise', 'cable'],
      'single-arm-cable-lateral-raise': ['Single-arm cable lateral raise', 'cable'],
      'machine-lateral-raise': ['Machine lateral raise', 'machine'],
      'band-lateral-raise': ['Band lateral raise', 'band'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['chest'],
    variants: {
      'dumbbell-front-raise': ['Dumbbell front raise', 'dumbbell'],
      'barbell-front-raise': ['Barbell front raise', 'barbell'],
      'cable-front-raise': ['Cable front raise', 'cable'],
      'plate-front-raise': ['Plate front raise', 'other'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['upperBack', 'traps'],
    variants: {
      'dumbbell-reverse-fly': [
        'Dumbbell reverse fly',
        'dumbbell',
        ['Bent-over dumbbell reverse fly', 'Dumbbell rear delt fly', 'Dumbbell rear delt raise'],
      ],
      'cable-reverse-fly': ['Cable reverse fly', 'cable', ['Cable rear delt fly']],
      'machine-reverse-fly': [
        'Machine reverse fly',
        'machine',
        ['Machine rear delt fly', 'Reverse pec deck'],
      ],
      'face-pull': ['Face pull', 'cable', ['Rope face pull']],
      'band-pull-apart': ['Band pull-apart', 'band'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['shoulders', 'traps'],
    secondaryMuscles: ['biceps'],
    variants: {
      'upright-row': ['Barbell upright row', 'barbell', ['Upright row']],
      'dumbbell-upright-row': ['Dumbbell upright row', 'dumbbell'],
      'cable-upright-row': ['Cable upright row', 'cable'],
    },
  },
];
