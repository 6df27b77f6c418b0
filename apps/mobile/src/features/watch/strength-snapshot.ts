import {
  convertFromKg,
  convertToKg,
  formatSetPosition,
  getAllSets,
  getDisplayWeight,
  getLoadGroup,
  getLoadIncrement,
  getMaxPlausibleKg,
  getPreferredBar,
  getRestAfterSet,
  getSmallestStep,
  getUpcomingSets,
  isLogged,
  isPlateLoaded,
  REST_STEP_SEC,
  SESSION_TEMPLATES,
  type Session,
  type SetLocation,
  type WatchOption,
  type WatchSet,
  type WatchStrength,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import type { LocalStore } from '../../data/store/local-store';
import { getCatalog, getLoadContext } from '../../data/store/selectors';
import { getFieldHeader, hasField } from '../logger/set-fields';
import { getPlateGlyphs } from './plate-glyphs';

/** Keeps a snapshot well below the 64 kB that a WatchConnectivity message can hold. */
const MAX_UPCOMING_SETS = 50;
const MAX_LISTED_EXERCISES = 40;
const RECENT_SESSION_COUNT = 12;

/** Where the crown starts for a set without a suggestion. */
const INITIAL_REPS = 8;
const INITIAL_DURATION_SEC = 30;

function createWatchSet(location: SetLocation, session: Session, documents: DocumentStore): WatchSet {
  const { block, set } = location;
  const context = getLoadContext(documents, block.exerciseId);
  const { exercise, unit, inventory } = context;
  const hasBar = isPlateLoaded(exercise);
  const kg = hasBar && set.kg === 0 ? convertToKg(getPreferredBar(context), unit) : set.kg;
  return {
    id: set.id,
    loadGroupId: `${block.id}:${getLoadGroup(set)}`,
    exerciseName: exercise.name,
    position: formatSetPosition(location),
    unit,
    weight: hasField(exercise, 'weight') ? getDisplayWeight(kg, unit) : undefined,
    weightLabel: getFieldHeader('weight', context),
    weightStep: (hasBar ? getSmallestStep(inventory) : null) ?? getLoadIncrement(exercise.equipment, unit),
    maxWeight: Math.floor(convertFromKg(getMaxPlausibleKg(exercise.equipment), unit)),
    reps: hasField(exercise, 'reps') ? set.reps || INITIAL_REPS : undefined,
    durationSec: hasField(exercise, 'time') ? (set.durationSec ?? INITIAL_DURATION_SEC) : undefined,
    plates: getPlateGlyphs(kg, context),
    restSec: getRestAfterSet(session, set.id),
  };
}

/** Returns the exercises of recent sessions, newest first, then the common lifts. */
function listExerciseOptions(documents: DocumentStore): WatchOption[] {
  const { getExercise } = getCatalog(documents);
  const recentSessions = documents
    .getHistory()
    .sessions.filter(({ kind }) => kind === 'strength')
    .slice(-RECENT_SESSION_COUNT);
  const recentIds = recentSessions
    .reverse()
    .flatMap(({ blocks }) => blocks.map(({ exerciseId }) => exerciseId));
  const commonIds = Object.values(SESSION_TEMPLATES).flatMap(({ slots }) =>
    slots.flatMap(({ defaultIds }) => defaultIds.slice(0, 1)),
  );
  return [...new Set([...recentIds, ...commonIds])]
    .slice(0, MAX_LISTED_EXERCISES)
    .map((id) => ({ id, title: getExercise(id).name, detail: '' }));
}

export function createWatchStrength(
  session: Session,
  { documents, activeSession }: LocalStore,
): WatchStrength {
  const upcomingSets = getUpcomingSets(session).slice(0, MAX_UPCOMING_SETS);
  return {
    sessionId: session.id,
    title: session.title,
    loggedSetCount: getAllSets(session).filter(isLogged).length,
    upcomingSets: upcomingSets.map((location) => createWatchSet(location, session, documents)),
    rest: activeSession.state.getState().restTimer ?? undefined,
    restStepSec: REST_STEP_SEC,
    exercises: upcomingSets.length === 0 ? listExerciseOptions(documents) : [],
  };
}
