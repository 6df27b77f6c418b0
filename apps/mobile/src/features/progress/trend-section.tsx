import type { ReactNode } from 'react';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface TrendSectionProps {
  title: string;
  /** Shown opposite the title. */
  control: ReactNode;
  children: ReactNode;
}

export function TrendSection({ title, control, children }: TrendSectionProps): ReactNode {
  return (
    <Column gap={12} style={{ paddingTop: 8 }}>
      <Divider />
      <Row gap={8} justify="space-between" wrap>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {control}
      </Row>
      {children}
    </Column>
  );
}
