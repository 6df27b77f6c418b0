import type { ColorName } from './theme/colors';

export type Tone = 'neutral' | 'accent' | 'record' | 'recordFill' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceRaised', foreground: 'textSecondary' },
  accent: { background: 'accentSubtle', foreground: 'accent' },
  record: { background: 'recordSubtle', foreground: 'record' },
  recordFill: { background: 'recordFill', foreground: 'onRecord' },
  warning: { background: 'warningSubtle', foreground: 'warning' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
};
