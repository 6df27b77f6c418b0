import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ProgressRing } from '../../ui/progress';
import { getReadinessLevel } from './readiness-level';
import { ReadinessSheet } from './readiness-sheet';
import { useReadiness } from './use-readiness';

function ReadinessGlyph({ score }: { score: number | null }): ReactNode {
  if (score === null) return <Icon icon={Moon} size={16} color="textSecondary" />;
  return (
    <ProgressRing fraction={score / 100} size={18} strokeWidth={3} color={getReadinessLevel(score).color} />
  );
}

export function ReadinessChip(): ReactNode {
  const { score } = useReadiness();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={`Readiness ${score ?? '—'}`}
        leading={<ReadinessGlyph score={score} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReadinessSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
