import {
  addDays,
  getReadinessEntryId,
  READINESS_SOURCES,
  type LocalDate,
  type ReadinessEntry,
} from '@tracker/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDocumentSelector } from '../../data/hooks';
import type { DocumentStore } from '../../data/store/document-store';

function listEntryIds(lastDate: LocalDate, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount)).flatMap(
    (date) => READINESS_SOURCES.map((source) => getReadinessEntryId({ date, source })),
  );
}

/** Reads the `dayCount` days that end on `lastDate` by id, so that older entries are never parsed. Oldest first. */
export function useReadinessEntries(lastDate: LocalDate, dayCount: number): readonly ReadinessEntry[] {
  const ids = useMemo(() => listEntryIds(lastDate, dayCount), [lastDate, dayCount]);
  return useDocumentSelector(
    useShallow((documents: DocumentStore) => ids.flatMap((id) => documents.getBody('readiness', id) ?? [])),
  );
}
