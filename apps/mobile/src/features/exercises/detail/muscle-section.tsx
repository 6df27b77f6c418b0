import {
  EQUIPMENT_LABELS,
  getPreferredBar,
  PATTERN_LABELS,
  TRACKING_LABELS,
  type Muscle,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../../data/hooks';
import { Badge } from '../../../ui/badge';
import { Card, Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme/colors';
import { formatMuscles, MuscleMap } from '../muscle-map';

function MuscleList({
  title,
  color,
  muscles,
}: {
  title: string;
  color: ColorName;
  muscles: readonly Muscle[];
}): ReactNode {
  if (muscles.length === 0) return null;
  return (
    <Column accessible fill gap={4}>
      <Text variant="overline" color={color}>
        {title}
      </Text>
      <Text variant="bodyMedium">{formatMuscles(muscles)}</Text>
    </Column>
  );
}

export function MuscleSection({ exerciseId }: { exerciseId: string }): ReactNode {
  const context = useLoadContext(exerciseId);
  const { primaryMuscles, secondaryMuscles, equipment, pattern, tracking, barKg, custom } = context.exercise;
  return (
    <Card gap={16}>
      {primaryMuscles.length + secondaryMuscles.length > 0 && (
        <>
          <MuscleMap primaryMuscles={primaryMuscles} secondaryMuscles={secondaryMuscles} />
          <Row gap={16} align="flex-start">
            <MuscleList title="Main muscles" color="accent" muscles={primaryMuscles} />
            <MuscleList title="Also works" color="textTertiary" muscles={secondaryMuscles} />
          </Row>
        </>
      )}
      <Row gap={6} wrap>
        {custom && <Badge label="Custom" tone="accent" />}
        <Badge label={EQUIPMENT_LABELS[equipment]} />
        {barKg !== null && <Badge label={`${getPreferredBar(context)} ${context.unit} bar`} />}
        <Badge label={PATTERN_LABELS[pattern]} />
        <Badge label={TRACKING_LABELS[tracking]} />
      </Row>
    </Card>
  );
}
