import {
  sendCoachMessageEndpoint,
  WORKOUT_MODEL_TIMEOUT_MS,
  type CoachUserMessage,
  type WorkoutPlan,
} from '@tracker/core';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import { invalidateEntitlement, isEntitlementRefusal } from '../billing/use-entitlement';
import { useCoachStore } from './coach-store';
import { useReplyHandler } from './use-reply-handler';
import { useSnapshotBuilder } from './use-snapshot-builder';
import { cacheThread, useThreadQuery } from './use-thread';

export interface Outbox {
  unsentMessages: CoachUserMessage[];
  /** Unsent messages have failed when this is false. */
  isSending: boolean;
  sendMessage: (text: string, options?: { viaVoice: boolean }) => void;
  retrySending: () => void;
  removeMessage: (id: string) => void;
}

/** Keeps each message on the device until the server has answered it. `plan` is the plan on screen. */
export function useOutbox(plan: WorkoutPlan): Outbox {
  const { api, queryClient } = useAccount();
  const { clock, createId } = useServices();
  const coachStore = useCoachStore();
  const outbox = useStore(coachStore, (state) => state.outbox);
  const sentMessages = useThreadQuery().data?.messages ?? [];
  const buildSnapshot = useSnapshotBuilder(plan);
  const handleReply = useReplyHandler();
  const drainRef = useRef<Promise<void> | null>(null);
  const [isSending, setIsSending] = useState(false);

  function removeMessage(id: string): void {
    attemptSave(() =>
      coachStore.setState((state) => ({ outbox: state.outbox.filter((message) => message.id !== id) })),
    );
  }

  async function drainOutbox(): Promise<void> {
    const [message] = coachStore.getState().outbox;
    if (!message) return;
    const input = { ...message, lifter: buildSnapshot() };
    const thread = await api.callEndpoint(sendCoachMessageEndpoint, input, {
      timeoutMs: WORKOUT_MODEL_TIMEOUT_MS,
    });
    await cacheThread(queryClient, thread);
    removeMessage(message.id);
    const reply = thread.messages.at(-1);
    if (reply?.role === 'coach') handleReply(reply, message);
    await drainOutbox();
  }

  function handleFailure(error: unknown): void {
    if (isEntitlementRefusal(error)) invalidateEntitlement(queryClient);
  }

  function startSending(): void {
    setIsSending(true);
    drainRef.current ??= drainOutbox()
      .catch(handleFailure)
      .finally(() => {
        drainRef.current = null;
        setIsSending(false);
      });
  }

  return {
    // A message whose response was lost is already in the thread after a refetch.
    unsentMessages: outbox.filter(({ id }) => !sentMessages.some((sent) => sent.id === id)),
    isSending,
    sendMessage(text, { viaVoice } = { viaVoice: false }) {
      const message: CoachUserMessage = {
        role: 'user',
        id: createId(),
        text,
        viaVoice,
        createdAt: clock.getNow(),
      };
      attemptSave(() => coachStore.setState((state) => ({ outbox: [...state.outbox, message] })));
      startSending();
    },
    retrySending: startSending,
    removeMessage,
  };
}
