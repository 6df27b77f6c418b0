import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecognitionOutcome, SpeechRecognizer } from '../../src/platform/speech-recognizer';

const TICK_MS = 100;
/** The volume at each tick of one word. */
const WORD_VOLUMES = [0.9, 0.55, 0.25];

interface SpeechControls {
  utterance: string;
  outcome: RecognitionOutcome;
}

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  controls: StoreApi<SpeechControls>;
}

/** Transcribes `utterance` word by word. Opening the settings grants the permission. */
export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const controls = createStore<SpeechControls>(() => ({
    utterance: 'My left knee hurts and I only have 30 minutes',
    outcome: 'finished',
  }));
  return {
    controls,
    startListening({ onTranscript, onVolume, onEnd }) {
      const { utterance, outcome } = controls.getState();
      const words = outcome === 'finished' ? utterance.split(' ') : [];
      const ticks = words.flatMap((_word, index) =>
        WORD_VOLUMES.map((volume) => ({ volume, transcript: words.slice(0, index + 1).join(' ') })),
      );
      const interval = setInterval(() => {
        const tick = ticks.shift();
        if (tick) {
          onVolume(tick.volume);
          onTranscript(tick.transcript);
        } else {
          clearInterval(interval);
          onEnd(outcome);
        }
      }, TICK_MS);
      return () => clearInterval(interval);
    },
    openSettings: () => controls.setState({ outcome: 'finished' }),
  };
}
