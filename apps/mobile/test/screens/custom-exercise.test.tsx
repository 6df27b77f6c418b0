import { createExercise } from '@tracker/core';
import { buildLiftSession } from '@tracker/core/test';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { fillField, tapControl } from '../user-actions';

const CUSTOM = createExercise({
  id: '3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f',
  name: 'Zottman curl',
  custom: true,
});

function launchWithCustomExercise(initialUrl: string, fields = {}) {
  return launchApp({
    initialUrl,
    sessions: [buildLiftSession(CUSTOM.id, [{ kg: 12, reps: 10 }])],
    prepareApp: (app) => app.documents.saveBody('exercise', { ...CUSTOM, ...fields }),
  });
}

async function openNewExerciseForm(name: string) {
  await tapControl('Create');
  await fillField('Exercise name', name);
}

async function openEditForm() {
  const app = await launchWithCustomExercise(`/exercise/${CUSTOM.id}`);
  await tapControl('Exercise options');
  await tapControl('Edit exercise');
  return app;
}

describe('creating an exercise', () => {
  it('saves every field', async () => {
    const app = await launchApp({ initialUrl: '/exercises' });
    await openNewExerciseForm('Swiss bar press');
    await tapControl('Barbell', 'radio');
    await fillField('Bar weight in kg', '17,5');
    await tapControl('Press', 'radio');
    await tapControl('Chest', 'checkbox');
    await tapControl('Triceps', 'checkbox');
    await tapControl('Save exercise');
    expect(app.documents.listBodies('exercise')).toEqual([
      createExercise({
        id: expect.any(String),
        name: 'Swiss bar press',
        equipment: 'barbell',
        barKg: 17.5,
        pattern: 'press',
        primaryMuscles: ['chest'],
        secondaryMuscles: ['triceps'],
        custom: true,
      }),
    ]);
  });

  it('refuses a duplicate name', async () => {
    const app = await launchApp({ initialUrl: '/exercises' });
    await openNewExerciseForm('pull ups');
    await tapControl('Save exercise');
    expect(screen.getByText('“Pull-up” is already in your exercises.')).toBeOnTheScreen();
    expect(app.documents.listBodies('exercise')).toEqual([]);
  });

  it('offers to restore an archived exercise of the same name', async () => {
    const app = await launchWithCustomExercise('/exercises', { isArchived: true });
    await openNewExerciseForm(CUSTOM.name);
    await tapControl('Save exercise');
    await tapControl('Restore the archived exercise');
    expect(app.documents.listBodies('exercise')).toEqual([CUSTOM]);
  });

  it('asks before discarding a typed name', async () => {
    await launchApp({ initialUrl: '/exercises' });
    await openNewExerciseForm('Swiss bar press');
    await tapControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing an exercise with history', () => {
  it('keeps the logged values when the tracking type changes', async () => {
    await openEditForm();
    await tapControl('Bodyweight reps', 'radio');
    await tapControl('Save exercise');
    expect(screen.getByRole('button', { name: /Tue.*\+12 × 10/ })).toBeOnTheScreen();
  });

  it('does not offer a tracking type that would hide logged values', async () => {
    await openEditForm();
    expect(screen.getByLabelText('What you log')).toHaveTextContent(
      'Weight and repsBodyweight repsAssisted reps',
    );
  });
});

describe('archiving an exercise', () => {
  it('keeps its records', async () => {
    await launchWithCustomExercise(`/exercise/${CUSTOM.id}`);
    await tapControl('Exercise options');
    await tapControl(/^Archive exercise/);
    expect(screen.getByText('Archived')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^All-time record: 16.0 kg/)).toBeOnTheScreen();
  });

  it('hides it in the picker', async () => {
    await launchWithCustomExercise('/', { isArchived: true });
    await tapControl('Start a session');
    await tapControl('Start empty workout');
    await tapControl('Add exercises');
    await fillField('Search exercises', CUSTOM.name);
    expect(screen.getByText('No exercise matches')).toBeOnTheScreen();
  });

  it('is reversible from the library', async () => {
    await launchWithCustomExercise('/exercises', { isArchived: true });
    await tapControl('Archived exercises');
    await tapControl('Restore Zottman curl');
    expect(screen.getByRole('button', { name: CUSTOM.name })).toBeOnTheScreen();
  });
});
