import { exportAccountEndpoint } from '@tracker/core';
import { useState } from 'react';
import { useAccount } from '../../data/account/account-context';
import { describeRequestError } from '../../data/api-client';
import { useHasPulled } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { showToast } from '../../ui/toast';
import { createCsvFile, createJsonFile } from './export-files';
import { shareExport } from './share-export';

export type ExportFormat = 'csv' | 'json';

interface DataExport {
  busyFormat: ExportFormat | null;
  /** User-facing text, after the request for the server-owned part of the JSON export failed. */
  serverError: string | null;
  exportCsv: () => void;
  exportJson: () => void;
  exportJsonWithoutServer: () => void;
  dismissServerError: () => void;
}

export function useDataExport(): DataExport {
  const account = useAccount();
  const hasPulled = useHasPulled();
  const { clock, fileExchange } = useServices();
  const [busyFormat, setBusyFormat] = useState<ExportFormat | null>(null);
  const [serverError, setServerError] = useState<string | null>(null);
  const { documents } = account.store;

  function runExport(format: ExportFormat, share: () => Promise<void>): void {
    if (busyFormat) return;
    if (!hasPulled) {
      showToast('Your history is still downloading. Try again when it’s all here.');
      return;
    }
    setServerError(null);
    setBusyFormat(format);
    void share().finally(() => setBusyFormat(null));
  }

  async function shareCsv(): Promise<void> {
    if (documents.getHistory().sessions.length === 0)
      showToast('Finish a workout first. There’s nothing to export yet.');
    else await shareExport(fileExchange, createCsvFile(documents, clock));
  }

  async function shareJson(): Promise<void> {
    try {
      const serverData = await account.api.callEndpoint(exportAccountEndpoint, {});
      await shareExport(fileExchange, createJsonFile(account, serverData, clock));
    } catch (error) {
      setServerError(describeRequestError(error));
    }
  }

  return {
    busyFormat,
    serverError,
    exportCsv: () => runExport('csv', shareCsv),
    exportJson: () => runExport('json', shareJson),
    exportJsonWithoutServer: () =>
      runExport('json', () => shareExport(fileExchange, createJsonFile(account, null, clock))),
    dismissServerError: () => setServerError(null),
  };
}
