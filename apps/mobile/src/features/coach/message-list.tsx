import {
  formatRelativeDate,
  formatTimeOfDay,
  HOUR_MS,
  type CoachMessage,
  type WorkoutPlan,
} from '@tracker/core';
import { Fragment, type ReactNode } from 'react';
import { getLocalDate } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import { Text } from '../../ui/text';
import { ReplyMessage, UserMessage } from './messages';
import { ThreadPlanCard } from './thread-plan-card';

function TimeSeparator({ timestamp }: { timestamp: number }): ReactNode {
  const { clock } = useServices();
  const date = formatRelativeDate(getLocalDate(clock, timestamp), useToday());
  return (
    <Text variant="caption" color="textTertiary" align="center">
      {date} {formatTimeOfDay(timestamp, clock.getUtcOffsetMin(timestamp))}
    </Text>
  );
}

/** Returns one node per message. The card shows the current `plan`, so only the last reply with an attachment gets it. */
export function renderMessages(messages: readonly CoachMessage[], plan: WorkoutPlan | null): ReactNode[] {
  const planMessage = messages.findLast((message) => message.role === 'coach' && message.attachment !== null);
  return messages.map((message, index) => (
    <Fragment key={message.id}>
      {message.createdAt - (messages[index - 1]?.createdAt ?? 0) >= HOUR_MS && (
        <TimeSeparator timestamp={message.createdAt} />
      )}
      {message.role === 'user' ? (
        <UserMessage message={message} />
      ) : (
        <ReplyMessage message={message}>
          {plan && message === planMessage && <ThreadPlanCard plan={plan} />}
        </ReplyMessage>
      )}
    </Fragment>
  ));
}
