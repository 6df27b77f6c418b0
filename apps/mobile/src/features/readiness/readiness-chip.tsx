// SEAM
import type { ReactNode } from 'react';

export function ReadinessChip(): ReactNode {
  return null;
}
