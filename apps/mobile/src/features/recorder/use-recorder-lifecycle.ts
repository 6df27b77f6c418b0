import { useEffect } from 'react';
import { useRecorder } from './use-recorder';

/** Runs the account's recorder while its screens are mounted. */
export function useRecorderLifecycle(): void {
  const recorder = useRecorder();
  useEffect(() => recorder.retain(), [recorder]);
}
