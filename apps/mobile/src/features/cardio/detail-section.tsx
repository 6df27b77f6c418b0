import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface DetailSectionProps {
  title: string;
  /** Secondary text opposite the title. */
  detail?: string;
  titleVariant?: 'title2' | 'bodyStrong';
  children: ReactNode;
}

export function DetailSection({
  title,
  detail,
  titleVariant = 'title2',
  children,
}: DetailSectionProps): ReactNode {
  return (
    <Column gap={8}>
      <Row justify="space-between" align="baseline" wrap>
        <Text role="heading" variant={titleVariant}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
