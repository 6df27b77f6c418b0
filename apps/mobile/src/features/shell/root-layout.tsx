import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AccountManagerContext } from '../../data/account/account-context';
import { getAccountManager } from '../../data/account/account-manager';
import { useServices } from '../../platform/services-context';
import { SelectionFeedbackContext } from '../../ui/selection-feedback';
import { FONT_SOURCES } from '../../ui/theme/typography';
import { AppearanceProvider } from './appearance-provider';
import { retainCompanionService } from './companion-service';
import { useLinkCapture } from './pending-link';

export function RootLayout(): ReactNode {
  const services = useServices();
  const accountManager = getAccountManager(services);
  const isSignedIn = useStore(accountManager.state, (state) => state.account !== null);
  const playSelectionHaptic = useCallback(() => services.haptics.playEffect('selection'), [services]);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  useEffect(() => retainCompanionService(services), [services]);
  useLinkCapture();
  if (!areFontsLoaded && !fontError) return null;

  return (
    <AccountManagerContext value={accountManager}>
      <SelectionFeedbackContext value={playSelectionHaptic}>
        <AppearanceProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isSignedIn}>
                  <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
                  <Stack.Screen name="sign-in-code" />
                </Stack.Protected>
              </Stack>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </AppearanceProvider>
      </SelectionFeedbackContext>
    </AccountManagerContext>
  );
}
