import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/theme';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.cell, paddingHorizontal: 8, paddingVertical: 4, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
