import type { CoachReplyMessage, CoachUserMessage } from '@tracker/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../platform/services-context';
import { usePlanChoices } from '../plan/use-plan-choices';
import { useCoachStore } from './coach-store';

function getSpokenText(text: string): string {
  return text
    .replace(/• /g, '')
    .replace(/ × /g, ' for ')
    .replace(/\b1RM\b/g, 'one-rep max')
    .replace(/\bkg\b/g, 'kilos')
    .replace(/\blb\b/g, 'pounds');
}

/** Returns what runs when a reply arrives. Leaving the tab stops a spoken reply. */
export function useReplyHandler(): (reply: CoachReplyMessage, message: CoachUserMessage) => void {
  const { speechSynthesizer } = useServices();
  const coachStore = useCoachStore();
  const { choices, updateChoices } = usePlanChoices();
  const isSpeakingRef = useRef(false);
  useFocusEffect(
    useCallback(
      () => () => {
        if (isSpeakingRef.current) void speechSynthesizer.stopSpeaking();
      },
      [speechSynthesizer],
    ),
  );

  async function speakReply(text: string): Promise<void> {
    isSpeakingRef.current = true;
    // After a failure the reply is still on screen as text.
    await speechSynthesizer.speakText(text).catch(() => undefined);
    isSpeakingRef.current = false;
  }

  return ({ text, attachment }, { viaVoice }) => {
    if (attachment === 'alternativePlan') updateChoices({ variation: choices.variation + 1 });
    if (viaVoice && coachStore.getState().speaksReplies) void speakReply(getSpokenText(text));
    else AccessibilityInfo.announceForAccessibility(getSpokenText(text));
  };
}
