import { formatDuration, SECOND_MS } from '@tracker/core';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../platform/services-context';
import { useNow } from '../../../platform/use-clock';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Column, Divider, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheets/sheet';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { attemptSave } from '../../../ui/toast';
import { useCoachStore } from '../coach-store';
import { useDictation, type Dictation } from './use-dictation';
import { Waveform, WAVEFORM_HEIGHT } from './waveform';

function ListeningBadge(): ReactNode {
  const now = useNow(SECOND_MS);
  const [startedAt] = useState(now);
  return (
    <Badge icon={Mic} tone="accent" label={`Listening · ${formatDuration((now - startedAt) / SECOND_MS)}`} />
  );
}

function FailureBanner(): ReactNode {
  return (
    <Banner
      icon={MicOff}
      tone="warning"
      title="Voice isn’t working right now"
      message="You can type your message instead."
    />
  );
}

function Transcript({ status, transcript, volumes, resumeListening }: Dictation): ReactNode {
  const isListening = status === 'listening';
  const placeholder = isListening ? 'Say how you feel, or ask what’s on today' : 'I didn’t catch anything';
  return (
    <>
      <Row>{isListening ? <ListeningBadge /> : <Badge icon={MicOff} label="Not listening" />}</Row>
      <Text variant="title1" color={transcript ? 'textPrimary' : 'textTertiary'} style={{ minHeight: 64 }}>
        {transcript || placeholder}
      </Text>
      <Column justify="center" style={{ minHeight: WAVEFORM_HEIGHT }}>
        {isListening && <Waveform volumes={volumes} />}
        {status === 'finished' && (
          <Button
            size="medium"
            variant="secondary"
            icon={Mic}
            label={transcript ? 'Keep talking' : 'Try again'}
            onPress={resumeListening}
          />
        )}
        {status === 'failed' && <FailureBanner />}
      </Column>
    </>
  );
}

function SpeakRepliesRow(): ReactNode {
  const coachStore = useCoachStore();
  const isOn = useStore(coachStore, (state) => state.speaksReplies);
  return (
    <Column>
      <Divider />
      <SwitchRow
        icon={Volume2}
        title="Speak replies aloud"
        isOn={isOn}
        onChange={(speaksReplies) => attemptSave(() => coachStore.setState({ speaksReplies }))}
      />
    </Column>
  );
}

interface VoiceSheetProps {
  onSend: (transcript: string) => void;
  /** Continues the message with the keyboard. */
  onEdit: (transcript: string) => void;
  onClose: () => void;
}

export function VoiceSheet({ onSend, onEdit, onClose }: VoiceSheetProps): ReactNode {
  const { speechRecognizer } = useServices();
  const dictation = useDictation();
  const { status, transcript } = dictation;

  function openSettings(): void {
    onClose();
    speechRecognizer.openSettings();
  }

  const hasFailedWithoutText = status === 'failed' && transcript === '';
  const canDictate = status !== 'denied' && !hasFailedWithoutText;
  return (
    <Sheet title="Talk to your coach" onClose={onClose}>
      {status === 'denied' && (
        <Banner
          icon={MicOff}
          tone="warning"
          title="Microphone access is off"
          message="To talk to your coach, allow the microphone and speech recognition in Settings. Typing still works."
        />
      )}
      {hasFailedWithoutText && <FailureBanner />}
      {canDictate && (
        <>
          <Transcript {...dictation} />
          <SpeakRepliesRow />
        </>
      )}
      <Row gap={8} wrap>
        <Button
          variant="secondary"
          icon={Keyboard}
          label="Type"
          spokenLabel="Type instead"
          onPress={() => onEdit(transcript)}
        />
        {status === 'denied' && <Button fill label="Open Settings" onPress={openSettings} />}
        {hasFailedWithoutText && (
          <Button fill icon={Mic} label="Try again" onPress={dictation.resumeListening} />
        )}
        {canDictate && (
          <Button fill label="Send" isDisabled={transcript === ''} onPress={() => onSend(transcript)} />
        )}
      </Row>
    </Sheet>
  );
}
