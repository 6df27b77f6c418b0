import { LOW_READINESS } from '@tracker/core';
import type { ColorName } from '../../ui/theme/colors';

const HIGH_READINESS = 70;

export interface ReadinessLevel {
  title: string;
  message: string;
  color: ColorName;
}

export function getReadinessLevel(score: number | null): ReadinessLevel {
  if (score === null) {
    return {
      title: 'No readiness yet today',
      message: 'Type last night’s sleep below. That alone is enough.',
      color: 'border',
    };
  }
  if (score < LOW_READINESS) {
    return {
      title: 'Take it easier',
      message: 'Lift about 10% less today, and drop a set.',
      color: 'warning',
    };
  }
  if (score < HIGH_READINESS) {
    return {
      title: 'Partly recovered',
      message: 'Train as planned, and stop short of failure.',
      color: 'accent',
    };
  }
  return { title: 'Ready to train', message: 'You’ve recovered well. Train as planned.', color: 'accent' };
}
