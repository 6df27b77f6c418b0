import { needsMedicalHelp, type WorkoutPlan } from '@tracker/core';
import type { ReactNode } from 'react';
import { ErrorText } from '../../ui/banner';
import { TextButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CoachRow, MedicalWarning, UserMessage } from './messages';
import { OfflineBanner } from './offline-banner';
import { ThreadPlanCard } from './thread-plan-card';
import type { Outbox } from './use-outbox';

/** Returns one node per message. */
export function renderUnsentMessages({ unsentMessages, isSending, removeMessage }: Outbox): ReactNode[] {
  return unsentMessages.map((message) => (
    <Column key={message.id}>
      <UserMessage message={message} />
      {!isSending && (
        <Row gap={12} justify="flex-end" style={{ marginBottom: -12 }}>
          <ErrorText message="Not sent" />
          <TextButton
            size="small"
            color="textSecondary"
            label="Delete"
            spokenLabel="Delete unsent message"
            onPress={() => removeMessage(message.id)}
          />
        </Row>
      )}
    </Column>
  ));
}

/** The medical warning does not wait for the server, and replaces the offer to train. */
export function OutboxStatus({ outbox, plan }: { outbox: Outbox; plan: WorkoutPlan }): ReactNode {
  const { unsentMessages, isSending, retrySending } = outbox;
  const hasMedicalWarning = unsentMessages.some(({ text }) => needsMedicalHelp(text));
  return (
    <>
      {hasMedicalWarning && <MedicalWarning />}
      {isSending ? (
        <CoachRow>
          <Text color="textTertiary">Thinking…</Text>
        </CoachRow>
      ) : (
        <OfflineBanner
          message="Your message is saved. It can’t change your plan until it’s sent."
          onRetry={retrySending}
        />
      )}
      {!isSending && !hasMedicalWarning && <ThreadPlanCard plan={plan} overline="You can still train" />}
    </>
  );
}
