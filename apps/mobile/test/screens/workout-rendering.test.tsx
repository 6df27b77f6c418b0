import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ExerciseCard } from '../../src/features/logger/exercise-card';
import { LoggerScreen } from '../../src/features/logger/logger-screen';
import { advanceTime, tapControl } from '../user-actions';
import { buildPendingBlock, launchWorkout, logPrefilledSet } from '../workout-actions';

type TestInstance = typeof screen.root;

const blocks = ['back-squat', 'bench-press'].map((exerciseId) => buildPendingBlock(exerciseId, [{}, {}]));

/** Returns the elements under `root` that `action` rendered again: a render gives its output new props objects. */
async function findRenderedElements(root: TestInstance, action: () => Promise<void>) {
  const previousProps = new Map(root.findAll(() => true).map((element) => [element, element.props]));
  await action();
  return root.findAll((element) => element.props !== previousProps.get(element));
}

function getCard(exerciseId: string) {
  return screen
    .UNSAFE_getAllByType(ExerciseCard.type)
    .find(({ props }) => props.block.exerciseId === exerciseId)!;
}

describe('logging a set', () => {
  beforeEach(() => launchWorkout({ blocks }));

  it('renders its exercise', async () => {
    const elements = await findRenderedElements(getCard('back-squat'), () =>
      logPrefilledSet('Back squat set 1'),
    );
    expect(elements.length).toBeGreaterThan(0);
  });

  it('renders no other exercise', async () => {
    const elements = await findRenderedElements(getCard('bench-press'), () =>
      logPrefilledSet('Back squat set 1'),
    );
    expect(elements.length).toBe(0);
  });
});

describe('a timer tick', () => {
  it('renders only the timer', async () => {
    await launchWorkout({ blocks });
    await logPrefilledSet('Back squat set 1');
    const logger = screen.UNSAFE_getByType(LoggerScreen);

    const elements = await findRenderedElements(logger, () => advanceTime(5000));

    const timerElements = logger.find(({ type }) => type.name === 'Countdown').findAll(() => true);
    expect(screen.getByRole('timer')).toHaveTextContent('2:25');
    expect(elements.filter((element) => !timerElements.includes(element)).length).toBe(0);
  });
});

describe('the logger at 160% text size', () => {
  beforeEach(async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.6 } });
    await launchWorkout({ blocks });
    await tapControl('Log Back squat set 1');
  });

  it('moves the full-width button to the next set', () => {
    expect(screen.getByRole('button', { name: /^Log / })).toHaveAccessibleName('Log Back squat set 2');
  });

  it('opens a logged set from its summary', async () => {
    await tapControl('Back squat set 1: 100 kg × 5');
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('100');
  });
});
