import {
  formatMinutes,
  HOUR_SEC,
  MIN_BASELINE_VALUE_COUNT,
  READINESS_SOURCE_LABELS,
  SLEEP_GOAL_HOURS,
  type Readiness,
  type ReadinessInput,
} from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';

function compareWithBaseline(input: ReadinessInput | null): string {
  if (!input) return 'Optional, from a watch or ring';
  if (input.baseline === null) return `Counts after ${MIN_BASELINE_VALUE_COUNT} days of readings`;
  const baseline = Math.round(input.baseline);
  const difference = Math.round(input.value) - baseline;
  if (difference === 0) return `At your usual ${baseline}`;
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your usual ${baseline}`;
}

interface InputRowProps {
  icon: LucideIcon;
  label: string;
  input: ReadinessInput | null;
  comparison: string;
  formatValue: (value: number) => { value: string; unit?: string };
}

function InputRow({ icon, label, input, comparison, formatValue }: InputRowProps): ReactNode {
  return (
    <Row gap={12}>
      <Icon icon={icon} color="textSecondary" />
      <Column gap={4} fill>
        <Row gap={8} align="baseline">
          <Text variant="bodyMedium" fill>
            {label}
          </Text>
          {input ? <Quantity {...formatValue(input.value)} /> : <Quantity value="—" color="textTertiary" />}
        </Row>
        {input && input.fraction !== null && <ProgressBar label={label} fraction={input.fraction} />}
        <Text variant="caption" color="textTertiary">
          {input ? `${comparison} · ${READINESS_SOURCE_LABELS[input.source]}` : comparison}
        </Text>
      </Column>
    </Row>
  );
}

export function ReadinessInputs({
  readiness: { sleep, restingHr, hrv },
}: {
  readiness: Readiness;
}): ReactNode {
  return (
    <Column gap={12}>
      <InputRow
        icon={Moon}
        label="Sleep"
        input={sleep}
        comparison={`Goal ${SLEEP_GOAL_HOURS} h`}
        formatValue={(hours) => ({ value: formatMinutes(hours * HOUR_SEC) })}
      />
      <InputRow
        icon={Heart}
        label="Resting heart rate"
        input={restingHr}
        comparison={compareWithBaseline(restingHr)}
        formatValue={(bpm) => ({ value: bpm.toFixed(0), unit: 'bpm' })}
      />
      <InputRow
        icon={Activity}
        label="Heart rate variability"
        input={hrv}
        comparison={compareWithBaseline(hrv)}
        formatValue={(ms) => ({ value: ms.toFixed(0), unit: 'ms' })}
      />
    </Column>
  );
}
