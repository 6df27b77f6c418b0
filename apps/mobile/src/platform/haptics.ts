export type HapticEffect = 'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
