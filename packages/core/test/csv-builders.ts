import Papa from 'papaparse';

const STRONG_ROW = {
  Date: '2026-10-13 18:00:00',
  'Workout Name': 'Push',
  Duration: '1h',
  'Exercise Name': 'Bench Press (Barbell)',
  'Set Order': 1,
  Weight: 100,
  Reps: 5,
  Distance: 0,
  Seconds: 0,
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

const HEVY_ROW = {
  title: 'Push',
  start_time: '13 Oct 2026, 18:00',
  end_time: '',
  description: '',
  exercise_title: 'Bench Press (Barbell)',
  superset_id: null,
  exercise_notes: '',
  set_index: 0,
  set_type: 'normal',
  weight_kg: 100,
  reps: 5,
  distance_km: null,
  duration_seconds: null,
  rpe: null,
};

export type StrongRow = Partial<Record<keyof typeof STRONG_ROW, string | number>>;
export type HevyRow = Partial<Record<keyof typeof HEVY_ROW, string | number | null>>;

/** By default, each row is a bench press set of 100 × 5 in the same workout. */
export function buildStrongCsv(rows: StrongRow[]) {
  return Papa.unparse(
    rows.map((row) => ({ ...STRONG_ROW, ...row })),
    { newline: '\n' },
  );
}

/** By default, each row is a bench press set of 100 kg × 5 in the same workout. */
export function buildHevyCsv(rows: HevyRow[]) {
  return Papa.unparse(
    rows.map((row) => ({ ...HEVY_ROW, ...row })),
    { newline: '\n', quotes: (value) => typeof value === 'string' },
  );
}

const GENERATED_SETS_PER_WORKOUT = 20;
const SETS_PER_EXERCISE = 4;
const LAST_START = Date.UTC(2026, 0, 10, 18);
const WORKOUT_INTERVAL_MS = (47 * 60 + 53) * 60_000;
const EXERCISE_NAMES = [
  'Squat (Barbell)',
  'Bench Press (Barbell)',
  'Lat Pulldown (Cable)',
  'Lateral Raise (Dumbbell)',
  'Leg Extension (Machine)',
  'Deadlift (Barbell)',
  'Overhead Press (Barbell)',
  'Seated Row (Cable)',
  'Hammer Curl (Dumbbell)',
  'Incline Bench Press (Dumbbell)',
  'Corner Machine Press',
  'Romanian Deadlift (Barbell)',
  'Face Pull (Cable)',
];

function generateSets(setCount: number) {
  return Array.from({ length: setCount }, (_, index) => ({
    startedAt: LAST_START - Math.floor(index / GENERATED_SETS_PER_WORKOUT) * WORKOUT_INTERVAL_MS,
    name: EXERCISE_NAMES[Math.floor(index / SETS_PER_EXERCISE) % EXERCISE_NAMES.length],
    setIndex: index % SETS_PER_EXERCISE,
    kg: 20 + ((index * 7) % 41) * 2.5,
    reps: 3 + (index % 9),
  }));
}

/** Returns a deterministic Hevy export with a workout about every two days. */
export function generateHevyCsv(setCount: number) {
  const formatTime = (timestamp: number) =>
    new Date(timestamp).toUTCString().replace(/^.{5}(.{11}) (.{5}).*/, '$1, $2');
  return buildHevyCsv(
    generateSets(setCount).map(({ startedAt, name, setIndex, kg, reps }) => ({
      start_time: formatTime(startedAt),
      end_time: formatTime(startedAt + 3_900_000),
      exercise_title: name,
      set_index: setIndex,
      set_type: setIndex === 0 ? 'warmup' : 'normal',
      weight_kg: kg,
      reps,
    })),
  );
}

/** Returns the workouts of `generateHevyCsv` as a Strong export. */
export function generateStrongCsv(setCount: number) {
  const rows = generateSets(setCount).map(({ startedAt, name = '', setIndex, kg, reps }) => {
    const date = new Date(startedAt).toISOString().slice(0, 19).replace('T', ' ');
    return `${date},"Push",1h 5m,"${name}",${setIndex || 'W'},${kg.toFixed(1)},${reps}.0,0,0.0,,,`;
  });
  return [Object.keys(STRONG_ROW).join(','), ...rows].join('\n');
}
