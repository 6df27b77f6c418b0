import { MEDICAL_HELP_TEXT, type CoachReplyMessage, type CoachUserMessage } from '@tracker/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { MemoryChip } from './memory-chip';
import { useMemories } from './use-thread';

export function UserMessage({
  message: { text, viaVoice },
}: {
  message: Pick<CoachUserMessage, 'text' | 'viaVoice'>;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={4} style={styles.bubble}>
      <Text selectable aria-label={`You: ${text}`}>
        {text}
      </Text>
      {viaVoice && (
        <Row gap={4}>
          <Icon icon={AudioLines} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            By voice
          </Text>
        </Row>
      )}
    </Column>
  );
}

/** Puts `children` beside the coach's avatar. */
export function CoachRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={12} align="flex-start">
      <Logo size={28} />
      <Column fill gap={8} style={styles.coachContent}>
        {children}
      </Column>
    </Row>
  );
}

export function MedicalWarning(): ReactNode {
  return <Banner icon={HeartPulse} tone="danger" title="Get medical help" message={MEDICAL_HELP_TEXT} />;
}

function SavedMemories({ message: { memoryKeys, createdAt } }: { message: CoachReplyMessage }): ReactNode {
  return useMemories()
    .filter(({ key, updatedAt }) => memoryKeys.includes(key) && updatedAt === createdAt)
    .map((memory) => <MemoryChip key={memory.key} memory={memory} />);
}

export function ReplyMessage({
  message,
  children,
}: {
  message: CoachReplyMessage;
  children: ReactNode;
}): ReactNode {
  if (message.attachment === 'medicalWarning') return <MedicalWarning />;
  return (
    <CoachRow>
      {message.text.split(/\n+/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {message.memoryKeys.length > 0 && <SavedMemories message={message} />}
      {children}
    </CoachRow>
  );
}

const useStyles = createStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.surfaceRaised,
  },
  coachContent: { paddingTop: 4 },
}));
