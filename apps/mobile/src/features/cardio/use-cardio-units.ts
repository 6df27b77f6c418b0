import { getCardioUnits, type CardioActivity, type CardioUnits } from '@tracker/core';
import { useMemo } from 'react';
import { useProfile } from '../../data/hooks';

export function useCardioUnits({ sport, poolLengthM }: CardioActivity): CardioUnits {
  const { unit } = useProfile();
  return useMemo(() => getCardioUnits({ sport, poolLengthM }, unit), [sport, poolLengthM, unit]);
}
