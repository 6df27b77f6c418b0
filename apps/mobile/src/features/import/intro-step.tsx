import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { ExportGuide } from './export-guide';
import { PastImports } from './past-imports';

export function IntroStep({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <Screen
      gap={24}
      header={<ScreenHeader />}
      footer={<Button icon={FolderOpen} label="Choose CSV file" onPress={onChooseFile} />}
    >
      <ScreenTitle title="Bring your history">
        Import every workout from your old app, for free. Your records, charts and suggested loads pick up
        where you left off.
      </ScreenTitle>
      <ExportGuide />
      <PastImports />
    </Screen>
  );
}
