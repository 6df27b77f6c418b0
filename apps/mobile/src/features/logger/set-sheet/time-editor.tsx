import { clamp, MAX_SET_DURATION_SEC, SECOND_MS } from '@tracker/core';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../platform/services-context';
import { TextButton } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import type { SetField } from '../set-fields';
import { LargeStepper } from './large-stepper';
import { LargeInput } from './set-input';
import type { SetDraft } from './use-set-draft';

const TIME_STEP_SEC = 5;
const DISTANCE_STEP_M = 5;
const TICK_INTERVAL_MS = 250;

function StopwatchButton({ onTick }: { onTick: (elapsedSec: number) => void }): ReactNode {
  const { clock } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const reportElapsed = useEffectEvent(onTick);
  useEffect(() => {
    if (!isRunning) return;
    Keyboard.dismiss();
    const startedAt = clock.getNow();
    const interval = setInterval(
      () => reportElapsed(Math.floor((clock.getNow() - startedAt) / SECOND_MS)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isRunning, clock]);

  return (
    <TextButton
      icon={isRunning ? Square : Play}
      label={isRunning ? 'Stop stopwatch' : 'Start stopwatch'}
      onPress={() => setIsRunning(!isRunning)}
    />
  );
}

interface TimeEditorProps {
  draft: SetDraft;
  hasDistance: boolean;
  hasStopwatch: boolean;
  initialField: SetField;
}

/** Minutes and seconds are separate inputs, because a phone's number pad has no colon. */
export function TimeEditor({ draft, hasDistance, hasStopwatch, initialField }: TimeEditorProps): ReactNode {
  const durationSec = draft.values.durationSec ?? 0;
  const distanceM = draft.values.distanceM ?? 0;
  const variant = hasDistance ? 'display3' : 'display2';
  const changeDuration = (value: number): void =>
    draft.changeValues({ durationSec: clamp(value, 0, MAX_SET_DURATION_SEC) });
  return (
    <Column gap={8} style={!hasStopwatch && { paddingBottom: 12 }}>
      {hasDistance && (
        <LargeStepper
          label="distance"
          canDecrease={distanceM > 0}
          onStep={(direction) =>
            draft.changeValues({ distanceM: Math.max(0, distanceM + direction * DISTANCE_STEP_M) })
          }
        >
          <LargeInput
            label="Distance in metres"
            field={draft.distanceField}
            unit="m"
            variant={variant}
            autoFocus={initialField === 'distance'}
          />
        </LargeStepper>
      )}
      <LargeStepper
        label="time"
        canDecrease={durationSec > 0}
        onStep={(direction) => changeDuration(durationSec + direction * TIME_STEP_SEC)}
      >
        <LargeInput
          label="Minutes"
          field={draft.minutesField}
          unit="min"
          variant={variant}
          inputMode="numeric"
        />
        <LargeInput
          label="Seconds"
          field={draft.secondsField}
          unit="sec"
          variant={variant}
          inputMode="numeric"
          autoFocus={initialField === 'time'}
        />
      </LargeStepper>
      {hasStopwatch && <StopwatchButton onTick={changeDuration} />}
    </Column>
  );
}
