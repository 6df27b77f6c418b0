import type { Session } from '@tracker/core';
import { router } from 'expo-router';

export function openActiveSession({ kind }: Pick<Session, 'kind'>): void {
  router.navigate(kind === 'cardio' ? '/recorder' : '/workout');
}
