import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import type { TextVariantName } from './theme/typography';

interface QuantityProps {
  value: string;
  unit?: string;
  variant?: TextVariantName;
  color?: ColorName;
}

/** A numeral followed by its unit in small type. */
export function Quantity({ value, unit, variant = 'title3', color }: QuantityProps): ReactNode {
  return (
    <Row accessible gap={2} align="baseline">
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {Boolean(unit) && (
        <Text variant="footnote" color="textSecondary">
          {unit}
        </Text>
      )}
    </Row>
  );
}

export function MetricTile({
  label,
  variant = 'title1',
  ...props
}: QuantityProps & { label: string }): ReactNode {
  return (
    <Column accessible gap={4}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Quantity variant={variant} {...props} />
    </Column>
  );
}
