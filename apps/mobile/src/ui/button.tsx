import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { BUTTON_HEIGHT, RADII, TOUCH_TARGET } from './theme/metrics';
import { useColors } from './theme/theme';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  secondaryDanger: { background: 'surfaceRaised', foreground: 'danger' },
  danger: { background: 'danger', foreground: 'background' },
  disabled: { background: 'surfaceRaised', foreground: 'textTertiary' },
} as const;

interface ActionProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
}

interface ButtonProps extends ActionProps {
  variant?: 'primary' | 'secondary' | 'secondaryDanger' | 'danger';
  size?: 'large' | 'medium' | 'small';
  /** Shows a spinner and ignores presses; the width does not change. */
  isBusy?: boolean;
  /** Takes the remaining width of a row. */
  fill?: boolean;
  accessory?: ReactNode;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  fill,
  accessory,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Pressable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.centered, styles[size], { backgroundColor: colors[background] }, fill && styles.fill]}
    >
      <Row gap={8} justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon icon={icon} size={size === 'small' ? 18 : 20} color={foreground} />}
        <Text
          variant={size === 'small' ? 'bodyStrong' : 'headline'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
        {accessory}
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

interface TextButtonProps extends ActionProps {
  color?: ColorName;
  size?: 'medium' | 'small';
}

export function TextButton({
  label,
  spokenLabel,
  onPress,
  icon,
  isDisabled,
  color = 'accent',
  size = 'medium',
}: TextButtonProps): ReactNode {
  const foreground = isDisabled ? 'textTertiary' : color;
  return (
    <Pressable
      aria-label={spokenLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centered, styles.textButton]}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant={size === 'small' ? 'footnoteStrong' : 'bodyStrong'} color={foreground}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Omit<ActionProps, 'spokenLabel'> {
  icon: LucideIcon;
  color?: ColorName;
  background?: ColorName;
  iconSize?: number;
}

export function IconButton({
  label,
  onPress,
  icon,
  isDisabled,
  color,
  background,
  iconSize = 22,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centered, styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={iconSize} color={isDisabled ? 'borderStrong' : color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  large: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button, paddingHorizontal: 16, paddingVertical: 8 },
  medium: { minHeight: 50, borderRadius: RADII.button, paddingHorizontal: 16, paddingVertical: 6 },
  small: { minHeight: TOUCH_TARGET, borderRadius: RADII.control, paddingHorizontal: 14, paddingVertical: 4 },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  textButton: { flexDirection: 'row', gap: 6, minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADII.pill },
});
