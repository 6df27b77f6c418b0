import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/theme';
import { useIsLargeText } from './theme/typography';
import { TONE_COLORS, type Tone } from './tones';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({ icon, title, message, tone = 'neutral', action }: BannerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = TONE_COLORS[tone];
  const titleColor = tone === 'neutral' ? 'textPrimary' : foreground;
  const button = action && <TextButton color="textPrimary" {...action} />;
  return (
    <Row role="alert" gap={12} style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={titleColor} />
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
        {isLargeText && <Row>{button}</Row>}
      </Column>
      {!isLargeText && button}
    </Row>
  );
}

/** An inline error. Renders nothing when `message` is empty. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap={8}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="footnote" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.button, paddingHorizontal: 14, paddingVertical: 12 },
  errorText: { flexShrink: 1 },
});
