import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

export function PlanNotes({ notes }: { notes: readonly string[] }): ReactNode {
  if (notes.length === 0) return null;
  return (
    <Row gap={6} wrap>
      {notes.map((note) => (
        <Badge key={note} label={note} icon={Check} tone="accent" />
      ))}
    </Row>
  );
}
