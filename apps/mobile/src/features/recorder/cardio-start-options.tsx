import { formatPoolInput, getCardioTitle, isPoolSwim, parsePoolLength } from '@tracker/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { attemptSave } from '../../ui/toast';
import { ActivityPicker } from '../cardio/activity-picker';
import { PoolLengthField } from '../cardio/pool-length-field';
import { SourceStatusRow } from './source-status-row';
import { useRecorder } from './use-recorder';

export function CardioStartOptions({ onClose }: { onClose: () => void }): ReactNode {
  const recorder = useRecorder();
  const { locationTracker } = useServices();
  const { unit } = useProfile();
  const { sport, indoor, poolLengthM } = recorder.preferences.getState();
  const [activity, setActivity] = useState({ sport, indoor });
  const [pool, setPool] = useState(() => formatPoolInput(poolLengthM, unit));
  const [isStarting, setIsStarting] = useState(false);
  const poolLength = isPoolSwim(activity) ? parsePoolLength(pool.poolLength, pool.poolUnit) : null;

  async function startRecording(): Promise<void> {
    setIsStarting(true);
    // The clock starts after the system's prompt. Whatever its outcome, the recorder runs and reports it.
    if (!activity.indoor) await locationTracker.requestPermission().catch(() => undefined);
    onClose();
    if (attemptSave(() => recorder.startRecording({ ...activity, poolLengthM: poolLength?.value ?? null })))
      router.push('/recorder');
  }

  function openSensors(): void {
    onClose();
    attemptSave(() => recorder.preferences.setState(activity));
    router.push('/sensors');
  }

  return (
    <Column gap={8} style={{ paddingTop: 8 }}>
      <Column gap={16}>
        <ActivityPicker {...activity} onChange={(changes) => setActivity({ ...activity, ...changes })} />
        {poolLength && (
          <PoolLengthField
            pool={pool}
            error={poolLength.error}
            onChange={(changes) => setPool({ ...pool, ...changes })}
          />
        )}
      </Column>
      <SourceStatusRow activity={activity} onOpenSensors={openSensors} />
      <Button
        label={`Start ${getCardioTitle(activity).toLowerCase()}`}
        isBusy={isStarting}
        isDisabled={poolLength?.error !== undefined}
        onPress={() => void startRecording()}
      />
    </Column>
  );
}
