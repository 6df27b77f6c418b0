import { screen } from '@testing-library/react-native';
import { createRoutine } from '@tracker/core';
import { buildBlock, buildLiftSession } from '@tracker/core/test';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';
import { addExercise, editSet, logPrefilledSet } from '../workout-actions';

const lastSession = buildLiftSession('back-squat', [{ kg: 105, reps: 6, rpe: 9 }], { title: 'Legs' });

function launchWithRoutines(names: string[], initialUrl = '/routines') {
  const blocks = [buildBlock('back-squat', [{ kg: 100 }, { kg: 100 }])];
  const routines = names.map((name) =>
    createRoutine({ id: crypto.randomUUID(), name, setsUpdatedAt: 0 }, blocks),
  );
  return launchApp({
    initialUrl,
    sessions: [lastSession],
    prepareApp: ({ documents }) => documents.saveBodies('routine', routines),
  });
}

describe('starting a routine', () => {
  it('takes two taps from Home and prefills last time’s sets', async () => {
    const app = await launchWithRoutines(['Legs'], '/');
    await tapControl('Start a session');
    await tapControl(/^Legs/);
    const expectedSet = { kg: 105, reps: 6, rpe: null, loggedAt: null };
    expect(app.activeSession).toMatchObject({
      title: 'Legs',
      blocks: [{ sets: [expectedSet, expectedSet] }],
    });
  });

  it('links the session to the routine', async () => {
    const app = await launchWithRoutines(['Legs']);
    await tapControl('Start Legs');
    expect(app.activeSession?.routineId).toBe(app.documents.listBodies('routine')[0].id);
  });

  it('takes three taps when the Start sheet does not list it', async () => {
    const app = await launchWithRoutines(['Arms', 'Back', 'Chest', 'Legs'], '/');
    await tapControl('Start a session');
    await tapControl(/^All routines/);
    await tapControl('Start Legs');
    expect(app.activeSession?.title).toBe('Legs');
  });

  it('is refused during another session', async () => {
    await launchWithRoutines(['Arms', 'Legs']);
    await tapControl('Start Arms');
    await tapControl('Minimize workout');
    await tapControl('Start Legs');
    expect(screen.getByText('Finish “Arms” first.')).toBeVisible();
  });
});

describe('finishing a routine of two sets', () => {
  async function finishRoutine({ hasExtraSet }: { hasExtraSet: boolean }) {
    const app = await launchWithRoutines(['Legs']);
    await tapControl('Start Legs');
    await logPrefilledSet('Back squat set 1');
    await logPrefilledSet('Back squat set 2');
    if (hasExtraSet) {
      await tapControl('Add set to Back squat');
      await logPrefilledSet('Back squat set 3');
    }
    await tapControl('Finish');
    return app;
  }

  it('offers no update when only weights and reps changed', async () => {
    await finishRoutine({ hasExtraSet: false });
    expect(screen.queryByText('Update routine')).toBeNull();
  });

  it('adds an extra set to the routine after a confirmation', async () => {
    const app = await finishRoutine({ hasExtraSet: true });
    await tapControl(/^Update routine/);
    await tapControl('Update routine');
    expect(app.documents.listBodies('routine')[0].blocks[0].sets).toHaveLength(3);
  });
});

describe('the routine editor', () => {
  async function fillNewRoutine(name: string) {
    await tapControl('New routine');
    await fillField('Name', name);
    await addExercise('Bench press');
  }

  it('creates a routine', async () => {
    const app = await launchWithRoutines([]);
    await fillNewRoutine('Push');
    await editSet('Bench press set 1', '60', '8');
    await tapControl('Save routine');
    expect(app.documents.listBodies('routine')).toMatchObject([
      { name: 'Push', blocks: [{ exerciseId: 'bench-press', sets: [{ kg: 60, reps: 8 }] }] },
    ]);
  });

  it('refuses a name that is in use', async () => {
    const app = await launchWithRoutines(['Legs']);
    await fillNewRoutine('legs');
    await tapControl('Save routine');
    expect(screen.getAllByText('You already have a routine with this name.')[0]).toBeVisible();
    expect(app.documents.listBodies('routine')).toHaveLength(1);
  });

  it('asks before discarding changes', async () => {
    await launchWithRoutines([]);
    await fillNewRoutine('Push');
    await tapControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('gives an edited weight precedence over last time’s', async () => {
    const app = await launchWithRoutines(['Legs']);
    await tapControl('Edit Legs');
    await editSet('Back squat set 1', '90');
    await tapControl('Save routine');
    await tapControl('Start Legs');
    expect(app.activeSession?.blocks[0].sets).toMatchObject([{ kg: 90 }, { kg: 90 }]);
  });
});

describe('the routine list', () => {
  beforeEach(async () => {
    await launchWithRoutines(['Legs']);
    await tapControl('Options for Legs');
  });

  it('duplicates a routine', async () => {
    await tapControl('Duplicate routine');
    expect(screen.getByRole('button', { name: 'Start Legs 2' })).toBeVisible();
  });

  it('deletes a routine after a confirmation', async () => {
    await tapControl('Delete routine');
    await tapControl('Delete routine');
    expect(screen.getByText('No routines yet')).toBeVisible();
  });
});

describe('a past session', () => {
  const launchDetail = () => launchWithRoutines([], `/session/${lastSession.id}`);

  it('can be saved as a routine', async () => {
    const app = await launchDetail();
    await tapControl('Save as routine');
    await tapControl('Save routine');
    expect(app.documents.listBodies('routine')).toMatchObject([
      { name: 'Legs', blocks: [{ sets: [{ kg: 105 }] }] },
    ]);
  });

  it('can be repeated', async () => {
    const app = await launchDetail();
    await tapControl('Repeat workout');
    expect(app.activeSession).toMatchObject({
      title: 'Legs',
      blocks: [{ sets: [{ kg: 105, reps: 6, rpe: null, loggedAt: null }] }],
    });
  });
});
