import { addDays, formatLocalDate, formatWeight, parseBodyweight, type LocalDate } from '@tracker/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useDocumentList, useDocumentStore, useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Button, IconButton, TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { attemptSave, showToast } from '../../ui/toast';
import { getBodyweightOnDate, saveBodyweightEntry } from './bodyweight-log';

export function WeighInSheet({
  initialDate,
  onClose,
}: {
  initialDate: LocalDate;
  onClose: () => void;
}): ReactNode {
  const documents = useDocumentStore();
  const today = useToday();
  const { unit } = useProfile();
  const [localDate, setLocalDate] = useState(initialDate);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const storedKg = useDocumentList('bodyweight').find((entry) => entry.localDate === localDate)?.kg ?? null;
  const suggestedKg = getBodyweightOnDate(documents, localDate);

  function saveKg(kg: number | null): boolean {
    return attemptSave(() => saveBodyweightEntry(documents, { localDate, kg }));
  }

  function submitWeight(): void {
    // The displayed weight is rounded, so the unrounded value stands until the user types.
    const weight = typedText === null ? { value: suggestedKg } : parseBodyweight(typedText, unit);
    setError(weight.error);
    if (weight.value !== undefined && saveKg(weight.value)) onClose();
  }

  function removeWeighIn(): void {
    if (!saveKg(null)) return;
    showToast('Weigh-in removed', { label: 'Undo', onPress: () => saveKg(storedKg) });
    onClose();
  }

  return (
    <Sheet title="Log bodyweight" onClose={onClose}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous day"
          onPress={() => setLocalDate(addDays(localDate, -1))}
        />
        <Text variant="bodyStrong" align="center" fill>
          {localDate === today ? 'Today' : formatLocalDate(localDate, 'EEE d MMM yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next day"
          isDisabled={localDate >= today}
          onPress={() => setLocalDate(addDays(localDate, 1))}
        />
      </Row>
      <TextField
        label={`Bodyweight in ${unit}`}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={typedText ?? formatWeight(suggestedKg, unit)}
        error={error}
        onChangeText={setTypedText}
        onSubmitEditing={submitWeight}
      />
      <Button label="Save weight" onPress={submitWeight} />
      {storedKg !== null && <TextButton label="Remove weigh-in" color="danger" onPress={removeWeighIn} />}
    </Sheet>
  );
}
