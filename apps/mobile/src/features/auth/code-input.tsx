import { SIGN_IN_CODE_LENGTH } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../ui/input';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the digit boxes, so that paste and autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row gap={8} aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant="largeTitle">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <Input
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accent, borderWidth: 2 },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
}));
