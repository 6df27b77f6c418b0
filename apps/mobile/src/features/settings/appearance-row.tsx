import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountManager } from '../../data/account/account-context';
import type { Appearance } from '../../data/account/account-manager';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheets/sheet';
import { attemptSave } from '../../ui/toast';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactNode {
  const { preferences } = useAccountManager();
  const { appearance } = useStore(preferences);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Appearance" onClose={closeSheet}>
          <SegmentedControl
            label="Theme"
            options={OPTIONS}
            value={appearance}
            onChange={(value) => attemptSave(() => preferences.setState({ appearance: value }))}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
