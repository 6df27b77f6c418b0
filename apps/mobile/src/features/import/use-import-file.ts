import {
  assertImportSize,
  CsvFileError,
  getDistanceUnit,
  parseWorkoutCsv,
  type ImportUnits,
  type ParsedWorkoutCsv,
} from '@tracker/core';
import { useEffect, useRef, useState } from 'react';
import { useProfile } from '../../data/hooks';
import type { PickedFile } from '../../platform/file-exchange';
import { useServices } from '../../platform/services-context';
import { yieldToUi } from '../../platform/yield-to-ui';

const UNREADABLE_FILE_MESSAGE =
  'The file couldn’t be read as text. Download it to your phone and choose it again. If it came from a spreadsheet, save it as “CSV UTF-8”.';

export interface ParsedFile {
  file: PickedFile;
  parsed: ParsedWorkoutCsv;
  units: ImportUnits;
}

type FileState =
  | { step: 'intro' }
  | { step: 'reading'; fileName: string; fraction: number }
  | { step: 'error'; fileName: string | null; message: string }
  | ({ step: 'units' | 'preview' } & ParsedFile);

interface ImportFile {
  state: FileState;
  chooseFile: () => void;
  confirmUnits: (parsedFile: ParsedFile, units: ImportUnits) => void;
  editUnits: (parsedFile: ParsedFile) => void;
  closeFile: () => void;
}

function hasUnitlessValues({ unitlessSamples }: ParsedWorkoutCsv): boolean {
  return Boolean(unitlessSamples.weight ?? unitlessSamples.distance);
}

/** Takes a file from the picker to its parsed workouts, in units that the file states or the user confirmed. */
export function useImportFile(): ImportFile {
  const { fileExchange } = useServices();
  const { unit } = useProfile();
  const [state, setState] = useState<FileState>({ step: 'intro' });
  const readControllerRef = useRef<AbortController>(null);
  const isPickingRef = useRef(false);
  useEffect(() => () => readControllerRef.current?.abort(), []);

  async function readFile(file: PickedFile, confirmedUnits?: ImportUnits): Promise<void> {
    readControllerRef.current?.abort();
    readControllerRef.current = new AbortController();
    const { signal } = readControllerRef.current;

    async function showProgress(fraction: number): Promise<void> {
      signal.throwIfAborted();
      setState({ step: 'reading', fileName: file.name, fraction });
      await yieldToUi();
    }

    try {
      assertImportSize(file.byteCount);
      await showProgress(0);
      const units = confirmedUnits ?? { weightUnit: unit, distanceUnit: getDistanceUnit(unit) };
      const parsed = await parseWorkoutCsv(await file.readText(), { ...units, onProgress: showProgress });
      signal.throwIfAborted();
      setState({
        step: !confirmedUnits && hasUnitlessValues(parsed) ? 'units' : 'preview',
        file,
        parsed,
        units,
      });
    } catch (error) {
      if (signal.aborted) return;
      const message = error instanceof CsvFileError ? error.message : UNREADABLE_FILE_MESSAGE;
      setState({ step: 'error', fileName: file.name, message });
    }
  }

  async function pickFile(): Promise<PickedFile | null> {
    // The system picker rejects a second request while it is opening.
    if (isPickingRef.current) return null;
    isPickingRef.current = true;
    try {
      return await fileExchange.pickFile();
    } catch {
      setState({ step: 'error', fileName: null, message: UNREADABLE_FILE_MESSAGE });
      return null;
    } finally {
      isPickingRef.current = false;
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile();
    if (file) await readFile(file);
  }

  return {
    state,
    chooseFile: () => void chooseFile(),
    confirmUnits(parsedFile, units) {
      const { weightUnit, distanceUnit } = parsedFile.units;
      if (units.weightUnit === weightUnit && units.distanceUnit === distanceUnit)
        setState({ ...parsedFile, step: 'preview' });
      else void readFile(parsedFile.file, units);
    },
    editUnits: (parsedFile) => setState({ ...parsedFile, step: 'units' }),
    closeFile() {
      readControllerRef.current?.abort();
      setState({ step: 'intro' });
    },
  };
}
