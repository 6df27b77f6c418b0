import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

interface MeasurementFieldProps {
  label: string;
  unit: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  isDecimal?: boolean;
  isLabelHidden?: boolean;
  placeholder?: string;
}

/** A numeric text field with its unit. */
export function MeasurementField({
  unit,
  isDecimal,
  placeholder = 'Optional',
  ...props
}: MeasurementFieldProps): ReactNode {
  return (
    <TextField
      inputMode={isDecimal ? 'decimal' : 'numeric'}
      returnKeyType="done"
      selectTextOnFocus
      maxLength={8}
      placeholder={placeholder}
      trailing={
        <Text color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ unit: { marginLeft: -4, paddingRight: 8 } });
