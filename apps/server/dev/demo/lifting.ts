import { randomUUID } from 'node:crypto';
import {
  createBlock,
  createRoutine,
  createSet,
  DAY_PRESCRIPTIONS,
  getAllSets,
  MINUTE_MS,
  roundRpe,
  roundToStep,
  SECOND_MS,
  type DayType,
  type ExerciseBlock,
  type Routine,
  type Session,
} from '@tracker/core';
import { createDemoSession, createRandom, getTimeOfDay, type DemoDay, type Random } from './demo-day';
import {
  SESSION_NOTES,
  WORKOUT_A,
  WORKOUT_B,
  type Accessory,
  type MainLift,
  type Progression,
  type Workout,
} from './lifting-program';

const BAR_KG = 20;
const BARBELL_INCREMENT_KG = 2.5;
const SESSIONS_PER_NOTE = 4;
const WARMUP_SETS = [
  { fraction: 0.5, reps: 8 },
  { fraction: 0.75, reps: 3 },
];

interface LiftingDay {
  day: DemoDay;
  dayType: DayType;
  random: Random;
}

function interpolateValue([first, last]: Progression, { progress }: DemoDay): number {
  return first + (last - first) * progress;
}

function roundToBarbell(kg: number): number {
  return Math.max(BAR_KG, roundToStep(kg, BARBELL_INCREMENT_KG));
}

function createMainBlock(lift: MainLift, { day, dayType, random }: LiftingDay): ExerciseBlock {
  const { exerciseId, hasWarmup, supersetGroup = null, notes = '' } = lift;
  const { setCount, reps, e1rmFraction, targetRpe } = DAY_PRESCRIPTIONS[dayType];
  const kg = roundToBarbell(interpolateValue(lift.oneRepMaxKg, day) * e1rmFraction);
  const firstRpe = random.drawNormal(targetRpe - 0.6, 0.3);
  const warmups = (hasWarmup ? WARMUP_SETS : []).map((warmup) =>
    createSet({
      id: randomUUID(),
      type: 'warmup',
      kg: roundToBarbell(kg * warmup.fraction),
      reps: warmup.reps,
    }),
  );
  const workingSets = Array.from({ length: setCount }, (_, index) => {
    const rpe = roundRpe(firstRpe + 0.25 * index);
    return createSet({ id: randomUUID(), kg, reps, rpe, targetKg: kg, targetReps: reps, targetRpe });
  });
  const sets = [...warmups, ...workingSets];
  return createBlock({ id: randomUUID(), exerciseId, supersetGroup, notes, restSec: 150, sets });
}

function createAccessoryBlock(accessory: Accessory, { day, random }: LiftingDay): ExerciseBlock {
  const { exerciseId, incrementKg = 1, reps = 0, durationSec, supersetGroup = null } = accessory;
  const kg = accessory.kg ? roundToStep(interpolateValue(accessory.kg, day), incrementKg) : 0;
  const sets = [0, 1, 2].map((index) => {
    const fatigue = Math.round(index * random.drawUniform());
    return durationSec
      ? createSet({
          id: randomUUID(),
          durationSec: roundToStep(interpolateValue(durationSec, day), 5) - 5 * fatigue,
        })
      : createSet({ id: randomUUID(), kg, reps: reps - fatigue });
  });
  if (accessory.hasDropSet) {
    sets.push(createSet({ id: randomUUID(), type: 'drop', kg: roundToStep(0.7 * kg, incrementKg), reps }));
  }
  return createBlock({ id: randomUUID(), exerciseId, supersetGroup, restSec: 90, sets });
}

function createLiftingSession(workout: Workout, liftingDay: LiftingDay, notes: string): Session {
  const { day, dayType, random } = liftingDay;
  const blocks = [
    ...workout.mainLifts.map((lift) => createMainBlock(lift, liftingDay)),
    ...workout.accessories.map((accessory) => createAccessoryBlock(accessory, liftingDay)),
  ];
  const startedAt = getTimeOfDay(day, random.drawNormal(18, 0.4));
  let loggedAt = startedAt;
  for (const set of getAllSets({ blocks })) {
    loggedAt += Math.round(random.drawNormal(set.targetKg === null ? 80 : 160, 20)) * SECOND_MS;
    set.loggedAt = loggedAt;
  }
  const title = `${DAY_PRESCRIPTIONS[dayType].label} day`;
  return createDemoSession(day, { startedAt, endedAt: loggedAt + MINUTE_MS, title, dayType, notes, blocks });
}

/** Alternates two workouts through the day rotation, and saves the last session of each as a routine. */
export function generateLifting(days: readonly DemoDay[]): { sessions: Session[]; routines: Routine[] } {
  const random = createRandom(2);
  const sessions: Session[] = [];
  const routines = new Map<Workout, Routine>();
  let dayType: DayType = 'volume';
  for (const [index, day] of days.entries()) {
    const workout = index % 2 === 0 ? WORKOUT_A : WORKOUT_B;
    const hasNote = index % SESSIONS_PER_NOTE === 0;
    const notes = hasNote ? SESSION_NOTES[(index / SESSIONS_PER_NOTE) % SESSION_NOTES.length] : undefined;
    const session = createLiftingSession(workout, { day, dayType, random }, notes ?? '');
    const routineId = routines.get(workout)?.id ?? randomUUID();
    sessions.push({ ...session, routineId });
    routines.set(
      workout,
      createRoutine(
        { id: routineId, name: workout.routineName, setsUpdatedAt: session.startedAt },
        session.blocks,
      ),
    );
    dayType = DAY_PRESCRIPTIONS[dayType].next;
  }
  return { sessions, routines: [...routines.values()] };
}
