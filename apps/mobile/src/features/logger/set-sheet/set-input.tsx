import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout';
import { NumberInput, type NumberField } from '../../../ui/number-input';
import { Text } from '../../../ui/text';

/** A number input whose value the first key replaces. On iOS, `autoFocus` ignores `selectTextOnFocus`. */
export function SetInput({
  field,
  autoFocus = false,
  ...props
}: ComponentProps<typeof NumberInput>): ReactNode {
  const [isAllSelected, setIsAllSelected] = useState(autoFocus);
  const releaseSelection = (): void => setIsAllSelected(false);
  return (
    <NumberInput
      field={field}
      autoFocus={autoFocus}
      selection={isAllSelected ? { start: 0, end: field.text.length } : undefined}
      onChange={releaseSelection}
      onBlur={releaseSelection}
      {...props}
    />
  );
}

interface LargeInputProps {
  label: string;
  field: NumberField;
  unit: string;
  variant: 'display1' | 'display2' | 'display3';
  inputMode?: 'decimal' | 'numeric';
  autoFocus?: boolean;
}

/** A large number that can be typed over. A hidden copy of the text gives the input its width. */
export function LargeInput({
  label,
  field,
  unit,
  variant,
  inputMode = 'decimal',
  autoFocus,
}: LargeInputProps): ReactNode {
  return (
    <Row align="flex-end" justify="center">
      <View style={styles.frame}>
        <Text aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
          {field.text || '0'}
        </Text>
        <SetInput
          aria-label={label}
          field={field}
          variant={variant}
          inputMode={inputMode}
          autoFocus={autoFocus}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text variant="title2" color="textSecondary" style={styles.unit}>
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 4, minWidth: 44 },
  sizer: { opacity: 0, fontVariant: ['proportional-nums'] },
  input: { textAlign: 'center', width: '100%' },
  unit: { paddingBottom: 6 },
});
