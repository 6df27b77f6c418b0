import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { useHealthLink } from './use-health-link';

export function HealthImportRow(): ReactNode {
  const { healthSync, name } = useHealthLink();

  function startImport(): void {
    router.navigate('/settings/integrations');
    void healthSync.importPastWorkouts();
  }

  return (
    <ListRow
      icon={HeartPulse}
      title="Import past cardio"
      subtitle={`From ${name}, in one tap`}
      hasChevron
      onPress={startImport}
    />
  );
}
