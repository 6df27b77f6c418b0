import type { Equipment } from '../../exercises';
import type { CoachIntentType, ExerciseMention, IntentOfType } from '../intents';
import { FULL_GYM, NO_GEAR } from './rules/setup';
import { SLOT_CUES } from './rules/slots';
import { matchesClause, type Clause } from './token';

const GYM_EQUIPMENT: Equipment[] = ['barbell', 'dumbbell', 'machine', 'cable', 'pullUpBar'];

export function readEquipment(
  clause: Clause,
  otherTokens: Clause,
): Omit<IntentOfType<'setEquipment'>, 'type' | 'period'> {
  const available: Equipment[] = [];
  const unavailable: Equipment[] = [];
  const unavailableExercises: ExerciseMention[] = [];
  for (const [index, { equipment, exercise }] of clause.entries()) {
    // In "leg press machine", the exercise names the equipment.
    if (!(equipment ?? exercise) || (equipment === 'machine' && clause[index - 1]?.exercise)) continue;
    const isMissing =
      matchesClause(clause.slice(0, index), SLOT_CUES.beforeMissingEquipment) ||
      matchesClause(clause.slice(index + 1), SLOT_CUES.afterMissingEquipment);
    if (equipment) (isMissing ? unavailable : available).push(equipment);
    if (exercise && isMissing) unavailableExercises.push(exercise);
  }
  const lists = { available, unavailable, unavailableExercises };
  if (matchesClause(clause, FULL_GYM)) {
    return {
      ...lists,
      base: 'profile',
      available: matchesClause(clause, SLOT_CUES.usualGym) ? available : [...GYM_EQUIPMENT, ...available],
    };
  }
  const isCompleteList =
    available.length > 0 &&
    [clause, otherTokens].some((tokens) => matchesClause(tokens, SLOT_CUES.completeEquipment)) &&
    !matchesClause(clause, SLOT_CUES.addedEquipment);
  return { ...lists, base: isCompleteList || matchesClause(clause, NO_GEAR) ? 'none' : 'current' };
}

/** True for a hotel's equipment, and for equipment that comes with a request for one session. */
export function isTemporaryEquipment(tokens: Clause, messageTypes: readonly CoachIntentType[]): boolean {
  if (matchesClause(tokens, SLOT_CUES.temporaryEquipment)) return true;
  if (matchesClause(tokens, SLOT_CUES.ownEquipment) || messageTypes.includes('setSchedule')) return false;
  return messageTypes.includes('generateWorkout') || messageTypes.includes('setTimeLimit');
}
