import type { Unsubscribe } from './emitter';

export type RecognitionOutcome = 'finished' | 'denied' | 'failed';

export interface RecognitionListener {
  /** Receives the whole utterance so far. */
  onTranscript: (transcript: string) => void;
  /** `volume` is from 0 to 1. */
  onVolume: (volume: number) => void;
  onEnd: (outcome: RecognitionOutcome) => void;
}

export interface SpeechRecognizer {
  /**
   * Requests permission and transcribes one English utterance, which ends at a pause.
   * The returned function cancels it, after which `listener` gets no calls.
   */
  startListening(listener: RecognitionListener): Unsubscribe;
  openSettings(): void;
}
