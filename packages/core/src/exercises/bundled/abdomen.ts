import { TIMED, type Movement } from './movement';

export const ABDOMEN_MOVEMENTS: Movement[] = [
  {
    pattern: 'accessory',
    primaryMuscles: ['abs'],
    secondaryMuscles: ['obliques'],
    variants: {
      crunch: ['Crunch', 'bodyweight'],
      'decline-crunch': ['Decline crunch', 'bodyweight'],
      'reverse-crunch': ['Reverse crunch', 'bodyweight'],
      'cable-crunch': ['Cable crunch', 'cable', ['Kneeling cable crunch']],
      'machine-crunch': ['Machine crunch', 'machine', ['Seated machine crunch', 'Ab crunch machine']],
      'sit-up': ['Sit-up', 'bodyweight'],
      'v-up': ['V-up', 'bodyweight'],
      'lying-leg-raise': ['Lying leg raise', 'bodyweight', ['Leg raise']],
      'hanging-leg-raise': ['Hanging leg raise', 'pullUpBar'],
      'hanging-knee-raise': ['Hanging knee raise', 'pullUpBar'],
      'captains-chair-leg-raise': ['Captain’s chair leg raise', 'pullUpBar', ['Parallel bar leg raise']],
      'captains-chair-knee-raise': ['Captain’s chair knee raise', 'pullUpBar', ['Parallel bar knee raise']],
      'toes-to-bar': ['Toes to bar', 'pullUpBar'],
      'flutter-kick': ['Flutter kick', 'bodyweight'],
      'dead-bug': ['Dead bug', 'bodyweight'],
      'ab-wheel': ['Ab wheel', 'other', ['Ab rollout', 'Ab wheel rollout'], { tracking: 'bodyweight' }],
      plank: ['Plank', 'bodyweight', ['Front plank'], TIMED],
      'hollow-hold': ['Hollow hold', 'bodyweight', ['Hollow body hold'], TIMED],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs'],
    variants: {
      'bicycle-crunch': ['Bicycle crunch', 'bodyweight'],
      'oblique-crunch': ['Oblique crunch', 'bodyweight'],
      'russian-twist': ['Russian twist', 'bodyweight'],
      'side-plank': ['Side plank', 'bodyweight', ['Side bridge'], TIMED],
      'cable-twist': ['Cable twist', 'cable', ['Cable woodchop', 'Woodchopper']],
      'pallof-press': ['Pallof press', 'cable'],
      'torso-rotation': ['Torso rotation', 'machine', ['Rotary torso']],
      'dumbbell-side-bend': ['Dumbbell side bend', 'dumbbell'],
    },
  },
];
