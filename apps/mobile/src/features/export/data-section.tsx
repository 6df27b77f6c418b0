import Braces from 'lucide-react-native/icons/braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow, Section } from '../../ui/list';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { useColors } from '../../ui/theme/theme';
import { ImportRow } from '../import/import-row';
import { useDataExport } from './use-data-export';

function ExportIndicator({ isBusy }: { isBusy: boolean }): ReactNode {
  const { textSecondary } = useColors();
  return isBusy ? (
    <ActivityIndicator aria-label="Preparing the export" color={textSecondary} />
  ) : (
    <Icon icon={Share} size={18} color="textTertiary" />
  );
}

export function DataSection(): ReactNode {
  const { busyFormat, serverError, exportCsv, exportJson, exportJsonWithoutServer, dismissServerError } =
    useDataExport();
  return (
    <Section title="Your data">
      <ListCard>
        <ImportRow />
        <ListRow
          icon={FileSpreadsheet}
          title="Export workouts"
          subtitle="Every set, as a CSV file"
          trailing={<ExportIndicator isBusy={busyFormat === 'csv'} />}
          onPress={exportCsv}
        />
        <ListRow
          icon={Braces}
          title="Export all data"
          subtitle="All we store about you, as JSON"
          trailing={<ExportIndicator isBusy={busyFormat === 'json'} />}
          onPress={exportJson}
        />
      </ListCard>
      {serverError !== null && (
        <ConfirmSheet
          title="Export what’s on this phone?"
          message="That covers your workouts, routines, health readings and settings. Your coach chat, subscription and connected accounts are on our server, and would be left out."
          error={serverError}
          confirmLabel="Export this phone’s data"
          cancelLabel="Try again later"
          onConfirm={exportJsonWithoutServer}
          onClose={dismissServerError}
        />
      )}
    </Section>
  );
}
