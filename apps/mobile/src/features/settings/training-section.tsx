import { formatCount } from '@tracker/core';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import List from 'lucide-react-native/icons/list';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useDocumentStore, useProfile, useSettings } from '../../data/hooks';
import { Column } from '../../ui/layout';
import { ListCard, ListRow, Section } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { formatRest, RestSheet } from '../../ui/sheets/rest-sheet';
import { attemptSave } from '../../ui/toast';
import { UNIT_OPTIONS } from '../profile/body-fields';

export function TrainingSection(): ReactNode {
  const documents = useDocumentStore();
  const profile = useProfile();
  const settings = useSettings();
  const [isRestOpen, setIsRestOpen] = useState(false);
  const { bars, plates } = settings.inventories[profile.unit];
  const sizeCount = plates.filter((plate) => plate.pairCount > 0).length;

  const unitControl = (
    <Column style={{ paddingVertical: 3, marginRight: -8 }}>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={profile.unit}
        onChange={(unit) => attemptSave(() => documents.saveBody('profile', { ...profile, unit }))}
      />
    </Column>
  );
  return (
    <Section title="Training">
      <ListCard>
        <ListRow icon={Weight} title="Units" trailing={unitControl} />
        <ListRow
          icon={Dumbbell}
          title="Bars and plates"
          value={`${formatCount(bars.length, 'bar')}, ${formatCount(sizeCount, 'size')}`}
          hasChevron
          onPress={() => router.push('/settings/plates')}
        />
        <ListRow
          icon={Timer}
          title="Default rest"
          value={formatRest(settings.defaultRestSec)}
          hasChevron
          onPress={() => setIsRestOpen(true)}
        />
        <ListRow icon={List} title="Exercises" hasChevron onPress={() => router.push('/exercises')} />
      </ListCard>
      {isRestOpen && (
        <RestSheet
          title="Default rest"
          restSec={settings.defaultRestSec}
          onChange={(defaultRestSec) =>
            attemptSave(() => documents.saveBody('settings', { ...settings, defaultRestSec }))
          }
          onClose={() => setIsRestOpen(false)}
        />
      )}
    </Section>
  );
}
