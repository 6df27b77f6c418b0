import { formatInteger, MAX_COACH_MESSAGE_LENGTH } from '@tracker/core';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useServices } from '../../platform/services-context';
import { ErrorText } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { Column, Row } from '../../ui/layout';
import { SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import type { Outbox } from './use-outbox';
import { VoiceSheet } from './voice/voice-sheet';

const QUICK_QUESTIONS = ['Explain my score', 'Why today’s weights?', 'How’s my progress?'];

interface ComposerProps {
  onSend: Outbox['sendMessage'];
}

function QuickActions({ onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      <Chip
        leading={<Icon icon={Dumbbell} size={16} color="accent" />}
        label="Generate workout"
        onPress={() => router.push('/plan')}
      />
      {QUICK_QUESTIONS.map((question) => (
        <Chip key={question} label={question} onPress={() => onSend(question)} />
      ))}
    </ScrollView>
  );
}

export function Composer({ onSend }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { speechSynthesizer } = useServices();
  const [draft, setDraft] = useState('');
  const [isDictating, setIsDictating] = useState(false);
  const text = draft.trim();
  const isTooLong = text.length > MAX_COACH_MESSAGE_LENGTH;

  function sendDraft(): void {
    if (text === '' || isTooLong) return;
    onSend(text);
    setDraft('');
  }

  function startDictation(): void {
    Keyboard.dismiss();
    void speechSynthesizer.stopSpeaking();
    setIsDictating(true);
  }

  function editTranscript(transcript: string): void {
    setIsDictating(false);
    setDraft(transcript);
  }

  function sendTranscript(transcript: string): void {
    setIsDictating(false);
    if (transcript.length > MAX_COACH_MESSAGE_LENGTH) setDraft(transcript);
    else onSend(transcript, { viaVoice: true });
  }

  return (
    <Column gap={4} style={styles.composer}>
      {isTooLong ? (
        <ErrorText
          message={`A message can have ${formatInteger(MAX_COACH_MESSAGE_LENGTH)} characters. This one has ${formatInteger(text.length)}.`}
        />
      ) : (
        <QuickActions onSend={onSend} />
      )}
      <Row gap={8} align="flex-end">
        <Input
          multiline
          numberOfLines={draft === '' ? 1 : undefined}
          variant="body"
          aria-label="Message your coach"
          placeholder="Message your coach"
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        {text === '' ? (
          <IconButton
            icon={Mic}
            label="Talk to your coach"
            color="onAccent"
            background="accent"
            onPress={startDictation}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            color="onAccent"
            background={isTooLong ? 'surfaceRaised' : 'accent'}
            isDisabled={isTooLong}
            onPress={sendDraft}
          />
        )}
      </Row>
      {isDictating && (
        <VoiceSheet onSend={sendTranscript} onEdit={editTranscript} onClose={() => setIsDictating(false)} />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  chipRow: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 124,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceRaised,
  },
}));
