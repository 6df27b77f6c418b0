import type { Sport } from '@tracker/core';

export function getCadenceLabels(sport: Sport): { label: string; unit: string } {
  if (sport === 'row' || sport === 'swim') return { label: 'Stroke rate', unit: 'spm' };
  return { label: 'Cadence', unit: sport === 'ride' ? 'rpm' : 'spm' };
}
