import type { LoadContext, SetLocation, SetValues } from '@tracker/core';
import type { ReactNode } from 'react';
import type { SetField } from '../set-fields';

/** `editable` is the state of every set of a past session or a routine. */
export type RowState = 'editable' | 'pending' | 'next' | 'logged' | 'record';

/** The props of the table layout and the large-text layout of a set. */
export interface RowLayoutProps {
  /** The spoken name: `Back squat set 1`. */
  name: string;
  state: RowState;
  location: SetLocation;
  context: LoadContext;
  fields: readonly SetField[];
  previousSet: SetValues | null;
  /** The control at the end of the row. */
  action: ReactNode;
  onOpen: (field: SetField) => void;
}

export function isLoggedState(state: RowState): boolean {
  return state === 'logged' || state === 'record';
}
