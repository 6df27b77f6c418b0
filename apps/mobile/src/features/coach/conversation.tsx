import type { WorkoutPlan } from '@tracker/core';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useHistory } from '../../data/hooks';
import { Screen } from '../../ui/screen';
import { BackoffStreakNotice } from './backoff-streak-notice';
import { CoachHeader } from './coach-header';
import { Composer } from './composer';
import { renderMessages } from './message-list';
import { OfflineBanner } from './offline-banner';
import { ThreadPlanCard } from './thread-plan-card';
import { ThreadScrollView } from './thread-scroll-view';
import { EmptyThread, ThreadSkeleton } from './thread-states';
import { OutboxStatus, renderUnsentMessages } from './unsent-messages';
import { useOutbox, type Outbox } from './use-outbox';
import { useThreadQuery } from './use-thread';

/** What follows the answered messages. */
function ThreadStatus({ outbox, plan }: { outbox: Outbox; plan: WorkoutPlan }): ReactNode {
  const { data: thread, isError, refetch } = useThreadQuery();
  if (outbox.unsentMessages.length > 0) return <OutboxStatus outbox={outbox} plan={plan} />;
  if (!thread && !isError) return <ThreadSkeleton />;
  if (!thread) {
    return (
      <>
        <OfflineBanner message="Your conversation didn’t load." onRetry={() => void refetch()} />
        <ThreadPlanCard plan={plan} overline="You can still train" />
      </>
    );
  }
  const lastMessage = thread.messages.at(-1);
  if (lastMessage?.role === 'coach' && lastMessage.attachment === 'medicalWarning') return null;
  return (
    <>
      <BackoffStreakNotice plan={plan} />
      {!lastMessage && <EmptyThread onSend={outbox.sendMessage} />}
    </>
  );
}

export function Conversation({ plan }: { plan: WorkoutPlan }): ReactNode {
  const messages = useThreadQuery().data?.messages ?? [];
  const outbox = useOutbox(plan);
  const hasFailed = outbox.unsentMessages.length > 0 && !outbox.isSending;
  const nodes = [...renderMessages(messages, hasFailed ? null : plan), ...renderUnsentMessages(outbox)];
  const allMessages = [...messages, ...outbox.unsentMessages];
  const lastSession = useHistory().sessions.at(-1);
  const hasNewerSession = (lastSession?.endedAt ?? 0) > (allMessages.at(-1)?.createdAt ?? 0);
  // After a session, the thread opens at its end, where the back-off notice is.
  const lastTurnIndex = hasNewerSession
    ? allMessages.length
    : allMessages.findLastIndex(({ role }) => role === 'user');
  // The avoiding view starts at the top of the window, so it needs no offset for the header or the tab bar.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen header={<CoachHeader />} isScrollable={false}>
        <ThreadScrollView
          earlierTurns={nodes.slice(0, lastTurnIndex)}
          lastTurnId={allMessages[lastTurnIndex]?.id ?? ''}
        >
          {nodes.slice(lastTurnIndex)}
          <ThreadStatus outbox={outbox} plan={plan} />
        </ThreadScrollView>
        <Composer onSend={outbox.sendMessage} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
