import { clampFraction } from '@tracker/core';
import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type { RecognitionListener, RecognitionOutcome, SpeechRecognizer } from '../speech-recognizer';

const MAX_NATIVE_VOLUME = 10;

const OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: 'en-US',
  interimResults: true,
  addsPunctuation: true,
  contextualStrings: ['deadlift', 'RDL', 'dumbbells', 'kettlebell', 'lat pulldown', 'lunges', 'PR', 'RPE'],
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

const ERROR_OUTCOMES: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionOutcome>> = {
  'not-allowed': 'denied',
  'no-speech': 'finished',
  'speech-timeout': 'finished',
  interrupted: 'finished',
  aborted: 'finished',
};

/** The module leaves its audio session active, which would keep the user's music paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    recognition.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn('Deactivating the audio session failed', error);
  }
}

async function transcribeUtterance(
  listener: RecognitionListener,
  signal: AbortSignal,
): Promise<RecognitionOutcome> {
  const { granted } = await recognition.requestPermissionsAsync();
  if (!granted) return 'denied';
  if (signal.aborted || !recognition.isRecognitionAvailable()) return 'failed';

  return new Promise((resolve) => {
    let outcome: RecognitionOutcome = 'finished';
    const abortRecognition = (): void => recognition.abort();
    const subscriptions = [
      recognition.addListener('result', ({ results: [best] }) => {
        if (best?.transcript && !signal.aborted) listener.onTranscript(best.transcript);
      }),
      recognition.addListener('volumechange', ({ value }) => {
        if (!signal.aborted) listener.onVolume(clampFraction(value / MAX_NATIVE_VOLUME));
      }),
      recognition.addListener('error', ({ error }) => {
        outcome = ERROR_OUTCOMES[error] ?? 'failed';
      }),
      // `end` is the last event, also after an error or an abort.
      recognition.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        signal.removeEventListener('abort', abortRecognition);
        releaseAudioSession();
        resolve(outcome);
      }),
    ];
    signal.addEventListener('abort', abortRecognition);
    recognition.start(OPTIONS);
  });
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  return {
    startListening(listener) {
      const controller = new AbortController();
      void transcribeUtterance(listener, controller.signal)
        .catch((): RecognitionOutcome => 'failed')
        .then((outcome) => {
          if (!controller.signal.aborted) listener.onEnd(outcome);
        });
      return () => controller.abort();
    },
    openSettings: () => void Linking.openSettings(),
  };
}
