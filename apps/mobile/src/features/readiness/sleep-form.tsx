import { createReadinessEntry, parseSleepHours } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDocumentStore } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { attemptSave } from '../../ui/toast';

export function SleepForm({ hasTypedSleep }: { hasTypedSleep: boolean }): ReactNode {
  const documents = useDocumentStore();
  const today = useToday();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function saveSleep(sleepHours: number | null): boolean {
    const entry = createReadinessEntry({ date: today, source: 'manual', sleepHours });
    return attemptSave(() => documents.saveBody('readiness', entry));
  }

  function submitSleep(): void {
    const sleepHours = parseSleepHours(text);
    setError(sleepHours.error);
    if (sleepHours.value === undefined || !saveSleep(sleepHours.value)) return;
    setText('');
    Keyboard.dismiss();
  }

  return (
    <Column>
      <TextField
        label="Last night’s sleep"
        placeholder="7:30 or 7.5"
        // The decimal pad has no colon.
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitSleep}
        trailing={<Button label="Save" spokenLabel="Save sleep" size="small" onPress={submitSleep} />}
      />
      {hasTypedSleep && (
        <TextButton
          label="Remove typed sleep"
          size="small"
          color="textSecondary"
          onPress={() => saveSleep(null)}
        />
      )}
    </Column>
  );
}
