import {
  EQUIPMENT_LABELS,
  equipmentSchema,
  formatCount,
  MUSCLE_LABELS,
  muscleSchema,
  type ExerciseFilter,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheets/sheet';
import { ChipGroup } from '../chip-group';

interface FilterSheetProps {
  filter: ExerciseFilter;
  resultCount: number;
  onChange: (changes: Partial<ExerciseFilter>) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, resultCount, onChange, onClose }: FilterSheetProps): ReactNode {
  return (
    <Sheet title="Filter" onClose={onClose}>
      <ChipGroup
        title="Muscle"
        values={muscleSchema.options}
        labels={MUSCLE_LABELS}
        selection={filter.muscle}
        onPress={(muscle) => onChange({ muscle: muscle === filter.muscle ? null : muscle })}
      />
      <ChipGroup
        title="Equipment"
        values={equipmentSchema.options}
        labels={EQUIPMENT_LABELS}
        selection={filter.equipment}
        onPress={(equipment) => onChange({ equipment: equipment === filter.equipment ? null : equipment })}
      />
      <Row gap={8} wrap>
        <Button
          label="Clear"
          variant="secondary"
          onPress={() => onChange({ muscle: null, equipment: null })}
        />
        <Button fill label={`Show ${formatCount(resultCount, 'exercise')}`} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
