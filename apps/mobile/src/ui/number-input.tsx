import type { ParsedNumber } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Input, type InputProps } from './input';

export interface NumberField {
  text: string;
  /** Why the typed text is not a valid value. */
  error: string | null;
  onChangeText: (text: string) => void;
  /** Discards the typed text, so that the field shows `formattedValue` again. */
  resetText: () => void;
}

/** Holds typed text apart from the value: `onChange` runs only when the user types something valid. */
export function useNumberField(
  formattedValue: string,
  parseText: (text: string) => ParsedNumber,
  onChange: (value: number) => void,
): NumberField {
  const [typedText, setTypedText] = useState<string | null>(null);
  return {
    text: typedText ?? formattedValue,
    error: typedText === null ? null : (parseText(typedText).error ?? null),
    onChangeText(text) {
      setTypedText(text);
      const { value } = parseText(text);
      if (value !== undefined) onChange(value);
    },
    resetText: () => setTypedText(null),
  };
}

export function NumberInput({ field, ...props }: InputProps & { field: NumberField }): ReactNode {
  return (
    <Input
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      maxLength={8}
      value={field.text}
      onChangeText={field.onChangeText}
      {...props}
    />
  );
}
