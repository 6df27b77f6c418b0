import { formatCount, type SessionSummary } from '@tracker/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../ui/theme/colors';
import { createStyles } from '../../ui/theme/theme';

export type DayKind = SessionSummary['kind'] | 'planned' | 'today' | 'rest';

/** The colour of a marker's number or icon. */
export const DAY_COLORS: Record<DayKind, ColorName> = {
  strength: 'onAccent',
  cardio: 'textPrimary',
  planned: 'textPrimary',
  today: 'background',
  rest: 'textTertiary',
};

/** A day with lifting and cardio is marked as a lifting day. */
export function findMarkedSession(sessions: readonly SessionSummary[]): SessionSummary | undefined {
  return sessions.find(({ kind }) => kind === 'strength') ?? sessions[0];
}

/** Returns the spoken form of a marker: `2 sessions`, or `0 sessions, workout planned`. */
export function describeDay(sessionCount: number, isPlanned: boolean): string {
  return formatCount(sessionCount, 'session') + (isPlanned ? ', workout planned' : '');
}

interface DayMarkerProps {
  kind: DayKind;
  size?: number;
  children?: ReactNode;
}

export function DayMarker({ kind, size = 32, children }: DayMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { width: size, height: size, borderRadius: size / 2 }, styles[kind]]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: { alignItems: 'center', justifyContent: 'center' },
  strength: { backgroundColor: colors.accent },
  cardio: { borderWidth: 2, borderColor: colors.accent },
  planned: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  today: { backgroundColor: colors.textPrimary },
  rest: {},
}));
