import { speak, stop } from 'expo-speech';
import type { SpeechSynthesizer } from '../speech-synthesizer';

export function createDeviceSpeechSynthesizer(): SpeechSynthesizer {
  return {
    speakText: (text) =>
      new Promise((resolve, reject) => {
        speak(text, {
          language: 'en',
          // With its own audio session, iOS lowers the user's music instead of stopping it.
          useApplicationAudioSession: false,
          onDone: resolve,
          onStopped: resolve,
          onError: reject,
        });
      }),
    stopSpeaking: stop,
  };
}
