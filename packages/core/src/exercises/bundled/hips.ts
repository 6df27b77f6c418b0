import { TIMED, TRAP_BAR, type Movement } from './movement';

export const HIP_MOVEMENTS: Movement[] = [
  {
    pattern: 'hinge',
    primaryMuscles: ['hamstrings', 'glutes'],
    secondaryMuscles: ['lowerBack', 'quads', 'traps', 'forearms'],
    variants: {
      deadlift: ['Deadlift', 'barbell', ['Conventional deadlift']],
      'sumo-deadlift': ['Sumo deadlift', 'barbell'],
      'trap-bar-deadlift': ['Trap-bar deadlift', 'barbell', ['Hex-bar deadlift'], TRAP_BAR],
      'deficit-deadlift': ['Deficit deadlift', 'barbell'],
      'rack-pull': ['Rack pull', 'barbell'],
      'dumbbell-deadlift': ['Dumbbell deadlift', 'dumbbell'],
      'kettlebell-deadlift': ['Kettlebell deadlift', 'kettlebell'],
      'band-deadlift': ['Band deadlift', 'band'],
    },
  },
  {
    pattern: 'hinge',
    primaryMuscles: ['hamstrings'],
    secondaryMuscles: ['glutes', 'lowerBack'],
    variants: {
      'romanian-deadlift': ['Romanian deadlift', 'barbell', ['RDL']],
      'stiff-leg-deadlift': ['Stiff-leg deadlift', 'barbell', ['Straight-leg deadlift']],
      'good-morning': ['Good morning', 'barbell'],
      'dumbbell-romanian-deadlift': ['Dumbbell Romanian deadlift', 'dumbbell'],
      'dumbbell-stiff-leg-deadlift': [
        'Dumbbell stiff-leg deadlift',
        'dumbbell',
        ['Dumbbell straight-leg deadlift'],
      ],
      'single-leg-romanian-deadlift': ['Single-leg Romanian deadlift', 'dumbbell'],
      'smith-machine-romanian-deadlift': ['Smith machine Romanian deadlift', 'smith'],
    },
  },
  {
    pattern: 'hinge',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    variants: {
      'barbell-hip-thrust': ['Barbell hip thrust', 'barbell'],
      'machine-hip-thrust': ['Machine hip thrust', 'machine'],
      'smith-machine-hip-thrust': ['Smith machine hip thrust', 'smith'],
      'single-leg-hip-thrust': ['Single-leg hip thrust', 'bodyweight'],
      'glute-bridge': ['Glute bridge', 'bodyweight'],
      'single-leg-glute-bridge': ['Single-leg glute bridge', 'bodyweight'],
      'kettlebell-swing': ['Kettlebell swing', 'kettlebell'],
      'cable-pull-through': ['Cable pull-through', 'cable'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['glutes'],
    secondaryMuscles: ['hamstrings'],
    variants: {
      'cable-glute-kickback': ['Cable glute kickback', 'cable'],
      'machine-glute-kickback': ['Machine glute kickback', 'machine'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['abductors'],
    secondaryMuscles: ['glutes'],
    variants: {
      'hip-abduction': ['Hip abduction', 'machine', ['Hip abductor', 'Abductor machine']],
      'lateral-band-walk': ['Lateral band walk', 'band'],
    },
  },
  {
    pattern: 'accessory',
    primaryMuscles: ['adductors'],
    secondaryMuscles: [],
    variants: {
      'hip-adduction': ['Hip adduction', 'machine', ['Hip adductor', 'Adductor machine']],
      'copenhagen-plank': ['Copenhagen plank', 'bodyweight', [], TIMED],
    },
  },
];
