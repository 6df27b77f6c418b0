import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Card, Column, DividedList, Row } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import { useIsLargeText } from './theme/typography';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  /** Secondary text at the end of the row or, with large text, under the title. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  titleAccessory?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  titleAccessory,
  trailing,
  onPress,
  hasChevron,
  isDestructive,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <Column fill style={styles.text}>
        <Row gap={6}>
          <Text variant="bodyMedium" color={isDestructive ? 'danger' : 'textPrimary'} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isLargeText && <Text color="textSecondary">{value}</Text>}
      </Column>
      {value !== undefined && !isLargeText && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </>
  );
  return onPress ? (
    <Pressable onPress={() => onPress()} style={styles.row}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SectionProps {
  title: string;
  /** Secondary text opposite the title. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <Column gap={8}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="overline" color="textTertiary">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textTertiary">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}

/** List rows on a card. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 4 },
  text: { paddingVertical: 6 },
  title: { flexShrink: 1, minWidth: 0 },
  value: { maxWidth: '45%' },
  card: { padding: 0, paddingHorizontal: 16 },
});
