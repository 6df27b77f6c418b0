import { isLogged, isWorkingSet, roundToDecimals } from '@tracker/core';
import type { SessionUpload } from '../fitness-provider';
import { describeActivity, type ActivityFile } from './activity-file';

/** By exercise id. Other exercises appear only in the activity's description. */
export const STRAVA_EXERCISE_TYPES: Record<string, string> = {
  'back-squat': 'BARBELL_BACK_SQUAT',
  'barbell-curl': 'BARBELL_BICEPS_CURL',
  'barbell-hip-thrust': 'BARBELL_HIP_THRUST',
  'barbell-row': 'BENT_OVER_BARBELL_ROW',
  'bench-press': 'BARBELL_BENCH_PRESS',
  'chest-dip': 'CHEST_DIP',
  deadlift: 'BARBELL_DEADLIFT',
  'dumbbell-bench-press': 'DUMBBELL_BENCH_PRESS',
  'dumbbell-curl': 'CURL_GENERIC',
  'dumbbell-lateral-raise': 'LATERAL_RAISE_GENERIC',
  'dumbbell-row': 'DUMBBELL_ROW',
  'dumbbell-shoulder-press': 'SEATED_DUMBBELL_SHOULDER_PRESS',
  'face-pull': 'FACE_PULL',
  'front-squat': 'BARBELL_FRONT_SQUAT',
  'goblet-squat': 'GOBLET_SQUAT',
  'incline-dumbbell-press': 'INCLINE_DUMBBELL_BENCH_PRESS',
  'lat-pulldown': 'LAT_PULLDOWN',
  'leg-extension': 'MACHINE_LEG_EXTENSION',
  'leg-press': 'MACHINE_LEG_PRESS',
  'lying-leg-curl': 'LEG_CURL_GENERIC',
  'machine-calf-raise': 'STANDING_CALF_RAISE',
  'machine-row': 'ROW_GENERIC',
  'overhead-press': 'OVERHEAD_BARBELL_PRESS',
  'pull-up': 'PULL_UP_GENERIC',
  'push-up': 'PUSH_UP_GENERIC',
  'romanian-deadlift': 'BARBELL_ROMANIAN_DEADLIFT',
  'seated-cable-row': 'SEATED_CABLE_ROW',
  'seated-leg-curl': 'LEG_CURL_GENERIC',
  'triceps-pushdown': 'CABLE_TRICEPS_PUSHDOWN',
};

/** Returns null without a working set of an exercise that Strava knows, because its format requires one. */
export function createStravaSetsFile(upload: SessionUpload): ActivityFile | null {
  const { blocks, startedAt, utcOffsetMin } = upload.session;
  const sets = blocks.flatMap((block) => {
    const exerciseType = STRAVA_EXERCISE_TYPES[block.exerciseId];
    if (!exerciseType) return [];
    return block.sets
      .filter((set) => isLogged(set) && isWorkingSet(set))
      .map(({ reps, kg }) => ({
        exercise_type: exerciseType,
        repetitions: reps,
        weight: roundToDecimals(kg, 2),
      }));
  });
  if (sets.length === 0) return null;
  const content = JSON.stringify({
    version: '1.0',
    start_time: new Date(startedAt).toISOString().replace(/\.\d+Z$/, 'Z'),
    utc_offset: utcOffsetMin * 60,
    elapsed_time: describeActivity(upload).elapsedSec,
    sets,
  });
  return { format: 'json', content };
}
