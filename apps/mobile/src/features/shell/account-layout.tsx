import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { PROFILE_ID } from '@tracker/core';
import { router, Stack, type NativeStackScreenProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useAccountManager } from '../../data/account/account-context';
import { useDocument, useHasPulled } from '../../data/hooks';
import { ToastHost } from '../../ui/toast';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { FirstSyncScreen } from '../sync/first-sync-screen';
import { AccountEffects } from './account-effects';
import { CompanionUpdates } from './companion-updates';
import { LinkedSheet } from './linked-sheet';

// A native modal would cover the sheets' portal, so these screens are cards that rise like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

/** A link pushes a second session screen when another screen covers the first. This returns to the first. */
function createSessionListeners({
  navigation,
  route,
}: NativeStackScreenProps<Record<string, object | undefined>>): { focus: () => void } {
  return {
    focus() {
      const { routes, index } = navigation.getState();
      const dismissCount = index - routes.findIndex(({ name }) => name === route.name);
      if (dismissCount > 0) router.dismiss(dismissCount);
    },
  };
}

function AccountScreens(): ReactNode {
  const hasProfile = useDocument('profile', PROFILE_ID) !== null;
  const hasPulled = useHasPulled();
  // Only a completed pull shows that the account has no profile on the server either.
  if (!hasProfile) return hasPulled ? <OnboardingScreen /> : <FirstSyncScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="workout" options={MODAL_OPTIONS} listeners={createSessionListeners} />
        <Stack.Screen name="recorder" options={MODAL_OPTIONS} listeners={createSessionListeners} />
        <Stack.Screen name="exercise-picker" options={MODAL_OPTIONS} />
        <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
        <Stack.Screen name="sheet/[name]" options={{ animation: 'none' }} />
      </Stack>
      <LinkedSheet />
      <AccountEffects />
      <CompanionUpdates />
    </>
  );
}

export function AccountLayout(): ReactNode {
  const account = useStore(useAccountManager().state, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.userId} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>
          <AccountScreens />
        </BottomSheetModalProvider>
        <ToastHost />
      </QueryClientProvider>
    </AccountContext>
  );
}
