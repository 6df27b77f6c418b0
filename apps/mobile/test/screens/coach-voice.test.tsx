import { screen } from '@testing-library/react-native';
import type { RecognitionOutcome } from '../../src/platform/speech-recognizer';
import { launchApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

const REPLY = 'I’m leaving lunges out of your plan.';

async function dictateMessage({ outcome = 'finished' as RecognitionOutcome, durationMs = 2000 } = {}) {
  const app = await launchApp({ isSubscriber: true, initialUrl: '/coach' });
  app.fakes.speechRecognizer.controls.setState({ utterance: 'No more lunges', outcome });
  await tapControl('Talk to your coach');
  await advanceTime(durationMs);
  return app;
}

it('shows the transcript while the user speaks', async () => {
  await dictateMessage({ durationMs: 450 });
  expect(screen.getByText('No more')).toBeVisible();
});

it('remembers a dictated fact', async () => {
  await dictateMessage();
  await tapControl('Send');
  expect(screen.getByText('By voice')).toBeVisible();
  expect(screen.getByText('Remembered: No lunges')).toBeVisible();
});

it('speaks the reply', async () => {
  const app = await dictateMessage();
  await tapControl('Send');
  expect(app.fakes.speechSynthesizer.spokenTexts).toEqual([REPLY]);
});

it('does not speak after spoken replies are turned off', async () => {
  const app = await dictateMessage();
  await tapControl('Speak replies aloud', 'switch');
  await tapControl('Send');
  expect(screen.getByText(REPLY)).toBeVisible();
  expect(app.fakes.speechSynthesizer.spokenTexts).toEqual([]);
});

it('shows the reply as text when speech fails', async () => {
  const app = await dictateMessage();
  app.fakes.speechSynthesizer.speakText = () => Promise.reject(new Error('No voice is installed'));
  await tapControl('Send');
  expect(screen.getByText(REPLY)).toBeVisible();
});

it('appends a second utterance', async () => {
  const app = await dictateMessage();
  app.fakes.speechRecognizer.controls.setState({ utterance: 'this week' });
  await tapControl('Keep talking');
  await advanceTime(2000);
  expect(screen.getByText('No more lunges this week')).toBeVisible();
});

it('moves the transcript to the composer for editing', async () => {
  await dictateMessage();
  await tapControl('Type instead');
  expect(screen.getByLabelText('Message your coach')).toHaveDisplayValue('No more lunges');
});

it('explains a denied microphone', async () => {
  await dictateMessage({ outcome: 'denied' });
  expect(screen.getByText('Microphone access is off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

it('listens again after recognition fails', async () => {
  const app = await dictateMessage({ outcome: 'failed' });
  app.fakes.speechRecognizer.controls.setState({ outcome: 'finished' });
  await tapControl('Try again');
  await advanceTime(2000);
  expect(screen.getByText('No more lunges')).toBeVisible();
});

it('offers typing when recognition fails', async () => {
  await dictateMessage({ outcome: 'failed' });
  expect(screen.getByText('You can type your message instead.')).toBeVisible();
});
