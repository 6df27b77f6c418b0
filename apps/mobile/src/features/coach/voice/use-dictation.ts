import { useEffect, useState } from 'react';
import { useServices } from '../../../platform/services-context';
import type { RecognitionOutcome } from '../../../platform/speech-recognizer';

const SILENCE: readonly number[] = new Array<number>(20).fill(0);

export interface Dictation {
  status: 'listening' | RecognitionOutcome;
  transcript: string;
  /** From 0 to 1, newest first. */
  volumes: readonly number[];
  /** Listens for another utterance, which is appended to `transcript`. */
  resumeListening: () => void;
}

/** Starts listening on mount, and stops on unmount. */
export function useDictation(): Dictation {
  const { speechRecognizer } = useServices();
  const [status, setStatus] = useState<Dictation['status']>('listening');
  const [earlierText, setEarlierText] = useState('');
  const [utterance, setUtterance] = useState('');
  const [volumes, setVolumes] = useState(SILENCE);
  const transcript = `${earlierText} ${utterance}`.trim();

  useEffect(() => {
    if (status !== 'listening') return;
    return speechRecognizer.startListening({
      onTranscript: setUtterance,
      onVolume: (volume) => setVolumes((previous) => [volume, ...previous.slice(0, -1)]),
      onEnd: setStatus,
    });
  }, [status, speechRecognizer]);

  function resumeListening(): void {
    setEarlierText(transcript);
    setUtterance('');
    setVolumes(SILENCE);
    setStatus('listening');
  }

  return { status, transcript, volumes, resumeListening };
}
