import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/list';

interface ChipGroupProps<TValue extends string> {
  title: string;
  values: readonly TValue[];
  labels: Record<TValue, string>;
  /** An array makes the chips checkboxes; one value or null makes them radio buttons. */
  selection: TValue[] | TValue | null;
  onPress: (value: TValue) => void;
  /** A hint or error below the chips. */
  children?: ReactNode;
}

/** A titled group of chips that wrap. */
export function ChipGroup<TValue extends string>({
  title,
  values,
  labels,
  selection,
  onPress,
  children,
}: ChipGroupProps<TValue>): ReactNode {
  const isMultiple = Array.isArray(selection);
  return (
    <Section title={title}>
      <Row role={isMultiple ? 'group' : 'radiogroup'} aria-label={title} wrap style={{ columnGap: 6 }}>
        {values.map((value) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={labels[value]}
            isSelected={isMultiple ? selection.includes(value) : selection === value}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
      {children}
    </Section>
  );
}
