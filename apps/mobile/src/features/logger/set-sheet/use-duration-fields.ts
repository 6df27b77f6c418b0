import { MAX_SET_DURATION_SEC, parseWholeCount } from '@tracker/core';
import { useNumberField, type NumberField } from '../../../ui/number-input';

interface DurationFields {
  minutesField: NumberField;
  secondsField: NumberField;
}

/** Edits `durationSec` as minutes and seconds. 60 or more typed seconds are the whole duration. */
export function useDurationFields(
  durationSec: number,
  onChange: (durationSec: number) => void,
): DurationFields {
  const minutes = Math.floor(Math.round(durationSec) / 60);
  const seconds = Math.round(durationSec) % 60;
  const minutesField = useNumberField(
    String(minutes),
    (text) => parseWholeCount(text || '0', 'minutes', MAX_SET_DURATION_SEC / 60),
    changeMinutes,
  );
  const secondsField = useNumberField(
    String(seconds).padStart(2, '0'),
    (text) => parseWholeCount(text || '0', 'seconds', MAX_SET_DURATION_SEC),
    changeSeconds,
  );
  const isInSecondsOnly = Number(secondsField.text) >= 60;

  function changeMinutes(value: number): void {
    secondsField.resetText();
    onChange(value * 60 + seconds);
  }

  function changeSeconds(value: number): void {
    minutesField.resetText();
    onChange(value >= 60 || isInSecondsOnly ? value : minutes * 60 + value);
  }

  return { minutesField: isInSecondsOnly ? { ...minutesField, text: '0' } : minutesField, secondsField };
}
