import { getCardioTitle } from '../cardio/cardio-entry';
import { describeCardioEntry, joinQuantity } from '../cardio/format-cardio';
import type { GetExercise } from '../exercises';
import { formatSet, getSessionTotals, type SessionSummary, type SetType } from '../sessions';
import { formatLocalDate, formatMinutes } from '../time';
import { formatCount, formatVolume, type WeightUnit } from '../units';

const SET_TYPE_SUFFIXES: Record<SetType, string> = {
  normal: '',
  warmup: ' (warm-up)',
  drop: ' (drop set)',
  failure: ' (to failure)',
};

interface ShareContext {
  getExercise: GetExercise;
  unit: WeightUnit;
  getExerciseUnit: (exerciseId: string) => WeightUnit;
  recordCount: number;
}

/** Returns the session as plain text. Notes and bodyweight are private, so they are omitted. */
export function formatShareText(
  session: SessionSummary,
  { getExercise, unit, getExerciseUnit, recordCount }: ShareContext,
): string {
  const { durationSec, volumeKg, setCount } = getSessionTotals(session, getExercise);
  const totals = [
    formatMinutes(durationSec),
    setCount > 0 && formatCount(setCount, 'set'),
    volumeKg > 0 && `${formatVolume(volumeKg, unit)} ${unit}`,
    recordCount > 0 && `🏆 ${formatCount(recordCount, 'record')}`,
  ];
  const heading = [
    `${session.title} · ${formatLocalDate(session.localDate, 'EEE d MMM yyyy')}`,
    totals.filter(Boolean).join(' · '),
  ];
  const lifts = session.blocks.map(({ exerciseId, sets }) => {
    const { name, tracking } = getExercise(exerciseId);
    const setLines = sets.map((set) => {
      const result = formatSet(set, tracking, getExerciseUnit(exerciseId), { showUnit: true });
      return result + (set.rpe ? ` @ ${set.rpe}` : '') + SET_TYPE_SUFFIXES[set.type ?? 'normal'];
    });
    return [name, ...setLines];
  });
  const cardio = session.cardio.map((entry) => {
    const { quantity, detail } = describeCardioEntry(entry, unit);
    return [getCardioTitle(entry), `${joinQuantity(quantity)} · ${detail}`];
  });
  return [heading, ...lifts, ...cardio].map((lines) => lines.join('\n')).join('\n\n');
}
