import { formatInteger } from '@tracker/core';
import type { ReactNode } from 'react';
import { TextButton } from '../../ui/button';

export const PAGE_SIZE = 50;

interface ShowMoreButtonProps {
  totalCount: number;
  visibleCount: number;
  onChange: (visibleCount: number) => void;
}

export function ShowMoreButton({ totalCount, visibleCount, onChange }: ShowMoreButtonProps): ReactNode {
  return (
    <TextButton
      label={`Show more (${formatInteger(totalCount - visibleCount)} left)`}
      onPress={() => onChange(visibleCount + PAGE_SIZE)}
    />
  );
}
