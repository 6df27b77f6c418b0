import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { ErrorText } from './banner';
import { Icon } from './icon';
import { Input, type InputProps } from './input';
import { Column, Row } from './layout';
import { Text } from './text';
import { BUTTON_HEIGHT, RADII, TOUCH_TARGET } from './theme/metrics';
import { createStyles } from './theme/theme';

interface TextFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  isCompact?: boolean;
  error?: string | null;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isCompact,
  error,
  icon,
  trailing,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={8}>
      {!isLabelHidden && (
        <Text variant="overline" color="textTertiary">
          {label}
        </Text>
      )}
      <Row
        gap={8}
        style={[
          styles.frame,
          Boolean(trailing) && styles.frameWithTrailing,
          isCompact && styles.compactFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isCompact && styles.compactInput, props.multiline && styles.multilineInput]}
          {...props}
        />
        {trailing}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  frameWithTrailing: { paddingRight: 5 },
  compactFrame: { borderRadius: RADII.control },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, minHeight: BUTTON_HEIGHT - 2 },
  compactInput: { minHeight: TOUCH_TARGET },
  multilineInput: { minHeight: 120, maxHeight: 200, paddingVertical: 14, textAlignVertical: 'top' },
}));
