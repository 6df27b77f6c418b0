import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';

export function ImportRow(): ReactNode {
  return (
    <ListRow
      icon={Import}
      title="Import your history"
      subtitle="From Strong, Hevy, Fitbod or FitNotes"
      hasChevron
      onPress={() => router.push('/import')}
    />
  );
}
