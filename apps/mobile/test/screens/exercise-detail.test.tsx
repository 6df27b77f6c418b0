import { buildLiftSession } from '@tracker/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../test-app';
import { tapControl } from '../user-actions';

function openBenchPress() {
  return launchApp({
    initialUrl: '/exercise/bench-press',
    sessions: [
      buildLiftSession('bench-press', [{ kg: 95, reps: 3 }], { localDate: '2025-11-20' }),
      buildLiftSession('bench-press', [{ kg: 85, reps: 6 }], { localDate: '2026-05-14' }),
      buildLiftSession('bench-press', [{ kg: 85, reps: 5 }], { localDate: '2026-10-12' }),
    ],
  });
}

function openExercise(exerciseId: string, set) {
  return launchApp({
    initialUrl: `/exercise/${exerciseId}`,
    sessions: [buildLiftSession(exerciseId, [set])],
  });
}

it('shows the all-time, yearly and current records', async () => {
  await openBenchPress();
  expect(screen.getByLabelText('All-time record: 104.5 kg, 20 Nov 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best this year: 102.0 kg, 14 May')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best in 12 weeks: 99.2 kg, 12 Oct')).toBeOnTheScreen();
});

it('shows a rep max in each scope', async () => {
  await openBenchPress();
  expect(screen.getByLabelText('6 reps: All-time 85 kg, 2026 85 kg, Current none')).toBeOnTheScreen();
});

it('limits the chart to the selected period', async () => {
  await openBenchPress();
  expect(screen.getByLabelText('Estimated 1RM: from 104.5 kg to 99.2 kg')).toBeOnTheScreen();
  await tapControl('12W', 'radio');
  expect(screen.getByLabelText('Estimated 1RM: from 99.2 kg to 99.2 kg')).toBeOnTheScreen();
});

it('shows the nearest session while scrubbing', async () => {
  await openBenchPress();
  fireEvent(screen.getByLabelText(/^Estimated 1RM:/), 'layout', { nativeEvent: { layout: { width: 360 } } });
  const graph = screen.UNSAFE_getByProps({ enablePanGesture: true });
  const { points } = graph.props;
  fireEvent(graph, 'pointSelected', points[Math.floor(points.length / 2)]);
  expect(screen.getByText('102.0 kg · 85 × 6 · 14 May')).toBeOnTheScreen();
});

it.each([
  ['push-up', { kg: 0, reps: 25 }, '25 reps'],
  ['assisted-dip', { kg: 20, reps: 8 }, '76.0 kg'],
  ['plank', { kg: 0, reps: 0, durationSec: 75 }, '1:15'],
  ['farmers-carry', { kg: 0, reps: 0, durationSec: 30, distanceM: 40 }, '40 m'],
])('shows the record of %s in its own measure', async (exerciseId, set, expected) => {
  await openExercise(exerciseId, set);
  expect(screen.getByLabelText(`All-time record: ${expected}, Tue`)).toBeOnTheScreen();
});

it('charts the heaviest set when no set has an e1RM', async () => {
  await openExercise('dumbbell-lateral-raise', { kg: 10, reps: 15 });
  expect(screen.getByLabelText(/^Heaviest set: from 10 kg/)).toBeOnTheScreen();
});

it('shows the muscles of an exercise that was never logged', async () => {
  await launchApp({ initialUrl: '/exercise/bench-press' });
  expect(screen.getByText('Not logged yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Muscles worked: Chest, Triceps, Shoulders')).toBeOnTheScreen();
});

it('explains a link to an unknown exercise', async () => {
  await launchApp({ initialUrl: '/exercise/unknown' });
  expect(screen.getByText('This exercise isn’t here')).toBeOnTheScreen();
});
