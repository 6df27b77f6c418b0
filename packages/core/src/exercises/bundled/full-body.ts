import { DISTANCE, TIMED, type Movement } from './movement';

export const FULL_BODY_MOVEMENTS: Movement[] = [
  {
    pattern: 'hinge',
    primaryMuscles: ['glutes', 'hamstrings', 'traps'],
    secondaryMuscles: ['quads', 'lowerBack', 'shoulders'],
    variants: {
      clean: ['Clean', 'barbell', ['Squat clean']],
      'power-clean': ['Power clean', 'barbell'],
      'hang-clean': ['Hang clean', 'barbell'],
      'clean-pull': ['Clean pull', 'barbell'],
      'clean-and-jerk': ['Clean and jerk', 'barbell'],
      snatch: ['Snatch', 'barbell'],
      'power-snatch': ['Power snatch', 'barbell'],
      'hang-snatch': ['Hang snatch', 'barbell'],
      'snatch-pull': ['Snatch pull', 'barbell'],
      'high-pull': ['High pull', 'barbell'],
      'kettlebell-clean': ['Kettlebell clean', 'kettlebell'],
      'kettlebell-snatch': ['Kettlebell snatch', 'kettlebell'],
    },
  },
  {
    pattern: 'press',
    primaryMuscles: ['shoulders', 'quads'],
    secondaryMuscles: ['triceps', 'glutes'],
    variants: {
      'split-jerk': ['Split jerk', 'barbell'],
      thruster: ['Thruster', 'barbell'],
    },
  },
  {
    pattern: 'squat',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['shoulders', 'abs'],
    variants: {
      'overhead-squat': ['Overhead squat', 'barbell'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['forearms', 'traps'],
    secondaryMuscles: ['obliques', 'glutes'],
    variants: {
      'farmers-carry': ['Farmer’s carry', 'dumbbell', ['Farmer’s walk'], DISTANCE],
      'suitcase-carry': ['Suitcase carry', 'dumbbell', [], DISTANCE],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['quads', 'glutes'],
    secondaryMuscles: ['calves', 'abs'],
    variants: {
      'sled-push': ['Sled push', 'other', ['Prowler push'], DISTANCE],
      'box-jump': ['Box jump', 'other', [], { tracking: 'bodyweight' }],
      burpee: ['Burpee', 'bodyweight'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['shoulders', 'abs'],
    secondaryMuscles: ['glutes', 'quads'],
    variants: {
      'turkish-get-up': ['Turkish get-up', 'kettlebell'],
      'mountain-climber': ['Mountain climber', 'bodyweight'],
      'battle-ropes': ['Battle ropes', 'other', [], TIMED],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['calves'],
    secondaryMuscles: ['quads'],
    variants: {
      'jump-rope': ['Jump rope', 'other', ['Skipping'], TIMED],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: [],
    secondaryMuscles: [],
    variants: {
      stretching: ['Stretching', 'bodyweight', ['Mobility'], TIMED],
    },
  },
];
