import CirclePause from 'lucide-react-native/icons/circle-pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { DividedList } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { attemptSave } from '../../ui/toast';
import { useRecorder } from './use-recorder';

const OPTIONS = [
  {
    name: 'hasAutoPause',
    icon: CirclePause,
    title: 'Auto-pause',
    subtitle: 'Stops the clock while you stand still. Needs GPS or a speed sensor.',
  },
  {
    name: 'hasSpokenSplits',
    icon: Volume2,
    title: 'Spoken splits',
    subtitle: 'Reads out the time of each split.',
  },
] as const;

export function RecorderOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { preferences } = useRecorder();
  const values = useStore(preferences);
  return (
    <Sheet title="Recording options" onClose={onClose}>
      <DividedList>
        {OPTIONS.map(({ name, ...row }) => (
          <SwitchRow
            key={name}
            {...row}
            isOn={values[name]}
            onChange={(isOn) => attemptSave(() => preferences.setState({ [name]: isOn }))}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
