import { describe, expect, it } from 'vitest';
import { buildLiftSession, TODAY } from '../../test/builders';
import { buildLifter, buildRecordSession, followPlans } from '../../test/plan-builders';
import { addDays } from '../time';
import { buildWorkoutRequest } from './workout-request';

/** The suggestions for a working e1RM of 100 kg. */
const TARGETS = {
  volume: { kg: 70, reps: 9, targetKg: 70, targetReps: 9, targetRpe: 7 },
  medium: { kg: 75, reps: 6, targetKg: 75, targetReps: 6, targetRpe: 8 },
};

function buildGeneratedSession(sets, { dayType = 'medium', ageDays = 1, isBackoff = false } = {}) {
  const fields = { dayType, isBackoff, localDate: addDays(TODAY, -ageDays) };
  return buildLiftSession(
    'back-squat',
    sets.map((set) => ({ ...TARGETS[dayType], ...set })),
    fields,
  );
}

function replaySquat(sessions, profile = {}) {
  const { exerciseStates } = buildWorkoutRequest(buildLifter({ sessions, profile }));
  return exerciseStates.find(({ exerciseId }) => exerciseId === 'back-squat').workingE1rm;
}

function adaptFrom100(sets, { experience = 'intermediate', ...fields } = {}) {
  return replaySquat([buildRecordSession('back-squat', 100), buildGeneratedSession(sets, fields)], {
    experience,
  });
}

describe('adaptation', () => {
  it.each([
    ['two RPE under target', [{ rpe: 6 }], {}, 102.5, 135],
    ['two RPE over target', [{ rpe: 10 }], {}, 97.5, 180],
    ['missed reps', [{}, { reps: 5 }], {}, 97.5, 150],
    ['a back-off', [{}], { isBackoff: true }, 100, 150],
    ['no RPE from a beginner', [{}], { experience: 'beginner' }, 102, 150],
    ['no RPE from an intermediate', [{}], {}, 101, 150],
    ['no RPE from an advanced lifter', [{}], { experience: 'advanced' }, 100.5, 150],
    ['RPE 6 in the first volume session', [{ rpe: 6 }], { dayType: 'volume' }, 105, 150],
    ['one RPE over target', [{ rpe: 9 }], {}, 99, 150],
    ['a beginner’s on-target session', [{ rpe: 8 }], { experience: 'beginner' }, 100.5, 150],
    ['a 4% heavier load', [{ kg: 78, rpe: 8 }], {}, 104, 150],
    ['a 10% heavier load', [{ kg: 82.5, rpe: 8 }], {}, 105, 150],
    ['a much lighter load in later sets', [{ rpe: 8 }, { kg: 50 }, { kg: 50 }], {}, 90, 150],
    ['a heavier load in a back-off', [{ kg: 78 }], { isBackoff: true }, 100, 150],
    ['a set with an Epley value of 120', [{}, { kg: 100 }], {}, 120, 150],
  ])('after %s', (_title, sets, fields, e1rmKg, restSec) => {
    expect(adaptFrom100(sets, fields)).toMatchObject({ e1rmKg: expect.closeTo(e1rmKg), restSec });
  });

  it('adds 2.5% for RPE 6, and 5% when it repeats', () => {
    const sessions = [7, 6, 6].map((rpe, index) =>
      buildGeneratedSession([{ rpe }], { dayType: 'volume', ageDays: 3 - index }),
    );
    expect(replaySquat([buildRecordSession('back-squat', 100), ...sessions]).e1rmKg).toBeCloseTo(
      100 * 1.025 * 1.05,
    );
  });

  it.each([
    ['has a floor of 60 s', [6, 6, 6, 6, 6, 6, 6], 60],
    ['has a cap of 300 s', [10, 10, 10, 10, 10, 10], 300],
    ['returns toward the default by 15 s', [10, 8], 165],
  ])('rest %s', (_title, rpes, expected) => {
    const sessions = rpes.map((rpe, index) => buildGeneratedSession([{ rpe }], { ageDays: 8 - index }));
    expect(replaySquat([buildRecordSession('back-squat', 100, 9), ...sessions]).restSec).toBe(expected);
  });

  it('does not rescale past progress when the experience level is edited', () => {
    const profile = { experience: 'advanced' };
    const { sessions } = followPlans(30, { profile, sessions: [buildRecordSession('back-squat', 100, 31)] });
    const ratio =
      replaySquat(sessions, { experience: 'beginner' }).e1rmKg / replaySquat(sessions, profile).e1rmKg;
    expect(ratio).toBeLessThan(1.05);
  });
});

describe('calibration', () => {
  it('ends with the mean estimate of the sets above RPE 6', () => {
    const sets = [
      { kg: 60, rpe: 6 },
      { kg: 75, rpe: 7 },
      { kg: 75, reps: 3 },
    ];
    expect(replaySquat([buildGeneratedSession(sets)])).toMatchObject({
      e1rmKg: expect.closeTo(90),
      isCalibrating: false,
    });
  });

  it('continues from the next suggested load when every RPE was 6', () => {
    const session = buildGeneratedSession([{ kg: 50, rpe: 6 }], { dayType: 'volume' });
    expect(replaySquat([session])).toMatchObject({ e1rmKg: expect.closeTo(55 / 0.7), isCalibrating: true });
  });

  it('ends after 30 unrated sessions', () => {
    const sessions = Array.from({ length: 31 }, (_, index) =>
      buildGeneratedSession([{}], { ageDays: index + 1 }),
    );
    expect(replaySquat(sessions).isCalibrating).toBe(false);
  });

  it('is skipped after a manual set of more than 12 reps, which counts as 12', () => {
    expect(replaySquat([buildLiftSession('back-squat', [{ kg: 100, reps: 15 }])])).toMatchObject({
      e1rmKg: expect.closeTo(140),
      isCalibrating: false,
    });
  });

  it('follows an unrated load change without a limit', () => {
    expect(replaySquat([buildGeneratedSession([{ kg: 30, targetKg: 60 }])]).e1rmKg).toBeCloseTo(
      80 * 0.5 * 1.04,
    );
  });
});

describe('layoffs', () => {
  it.each([
    [13, 100],
    [14, 98.5],
    [56, 89.5],
  ])('%d days off leave %d of 100 kg', (ageDays, expected) => {
    expect(replaySquat([buildRecordSession('back-squat', 100, ageDays)]).e1rmKg).toBeCloseTo(expected);
  });

  it('takes 1% off after a comeback with one set that was too hard', () => {
    const comeback = buildGeneratedSession([9.5, 6.5].map((rpe) => ({ kg: 67.5, targetKg: 67.5, rpe })));
    expect(replaySquat([buildRecordSession('back-squat', 100, 57), comeback]).e1rmKg).toBeCloseTo(
      89.5 * 0.99,
    );
  });

  it('applies once per gap', () => {
    const comeback = buildGeneratedSession([{ kg: 67.5, targetKg: 67.5, rpe: 8 }]);
    expect(replaySquat([buildRecordSession('back-squat', 100, 57), comeback]).e1rmKg).toBeCloseTo(89.5);
  });

  it.each([
    [200, 80],
    [60, 50.1],
  ])('calibrates after 12 weeks: a %d kg record restarts at %d kg', (recordKg, expected) => {
    expect(replaySquat([buildRecordSession('back-squat', recordKg, 84)])).toMatchObject({
      e1rmKg: expect.closeTo(expected),
      isCalibrating: true,
    });
  });

  it('drops a manual peak that is no longer a current record', () => {
    const recentSessions = [80, 70, 60, 50, 40, 30, 20, 10].map((ageDays) =>
      buildRecordSession('back-squat', 100, ageDays),
    );
    expect(replaySquat([buildRecordSession('back-squat', 150, 90), ...recentSessions]).e1rmKg).toBeCloseTo(
      100,
    );
  });
});
