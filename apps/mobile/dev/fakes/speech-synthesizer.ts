import type { SpeechSynthesizer } from '../../src/platform/speech-synthesizer';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  spokenTexts: readonly string[];
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText(text) {
      spokenTexts.push(text);
      return Promise.resolve();
    },
    stopSpeaking: () => Promise.resolve(),
  };
}
