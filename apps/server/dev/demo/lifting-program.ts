/** The value at the start and at the end of the six months. */
export type Progression = readonly [first: number, last: number];

export interface MainLift {
  exerciseId: string;
  oneRepMaxKg: Progression;
  hasWarmup?: boolean;
  supersetGroup?: string;
  notes?: string;
}

export interface Accessory {
  exerciseId: string;
  kg?: Progression;
  incrementKg?: number;
  reps?: number;
  durationSec?: Progression;
  supersetGroup?: string;
  hasDropSet?: boolean;
}

export interface Workout {
  routineName: string;
  mainLifts: MainLift[];
  accessories: Accessory[];
}

const BACK_SQUAT: MainLift = {
  exerciseId: 'back-squat',
  oneRepMaxKg: [124, 143],
  hasWarmup: true,
  notes: 'Rack pin 9. Belt from set 3.',
};

export const WORKOUT_A: Workout = {
  routineName: 'Full body A',
  mainLifts: [
    BACK_SQUAT,
    { exerciseId: 'bench-press', oneRepMaxKg: [92, 106], hasWarmup: true, supersetGroup: 'A' },
    { exerciseId: 'barbell-row', oneRepMaxKg: [80, 93], supersetGroup: 'A' },
  ],
  accessories: [
    { exerciseId: 'lying-leg-curl', kg: [35, 50], incrementKg: 5, reps: 11 },
    { exerciseId: 'plank', durationSec: [50, 85] },
  ],
};

export const WORKOUT_B: Workout = {
  routineName: 'Full body B',
  mainLifts: [
    {
      exerciseId: 'deadlift',
      oneRepMaxKg: [152, 176],
      hasWarmup: true,
      notes: 'Mixed grip on the last set.',
    },
    { exerciseId: 'overhead-press', oneRepMaxKg: [57, 66], hasWarmup: true },
  ],
  accessories: [
    { exerciseId: 'pull-up', kg: [0, 10], incrementKg: 2.5, reps: 8 },
    { exerciseId: 'dumbbell-curl', kg: [12, 16], incrementKg: 2, reps: 11, supersetGroup: 'A' },
    {
      exerciseId: 'rope-pushdown',
      kg: [20, 30],
      incrementKg: 2.5,
      reps: 12,
      supersetGroup: 'A',
      hasDropSet: true,
    },
  ],
};

export const SESSION_NOTES = [
  'Bar moved fast today.',
  'Busy gym, waited ten minutes for the rack.',
  'Left knee felt tight in the warm-up, fine afterwards.',
  'Trained with Sam. Good session.',
  'Skipped lunch and felt it on the last sets.',
  'New shoes. Much steadier at the bottom.',
];
