import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../platform/services-context';
import { getOnboardedAccount } from './observe-account';

/** The route to open as soon as an account's screens are mounted. */
const pendingRoute = createStore<string | null>(() => null);

const SIGNED_OUT_ROUTE_PATTERN = /^\/(sign-in.*)?$/;

/** Returns null for a URL of another app, and for one that needs no account. */
function getProtectedRoute(url: string): string | null {
  const prefix = createURL('').replace(/\/+$/, '');
  const route = url.slice(prefix.length).replace(/^\/*/, '/');
  return url.startsWith(prefix) && !SIGNED_OUT_ROUTE_PATTERN.test(route) ? route : null;
}

/** Remembers a tapped notification, and a link that the router cannot open before sign-in and onboarding. */
export function useLinkCapture(): void {
  const services = useServices();
  useEffect(
    () => services.notifications.subscribeToTaps((route) => pendingRoute.setState(route)),
    [services],
  );
  useEffect(() => {
    function captureUrl(url: string | null): void {
      if (url && !getOnboardedAccount(services)) pendingRoute.setState(getProtectedRoute(url));
    }
    const captureInitialUrl = async (): Promise<void> => captureUrl(await Linking.getInitialURL());
    captureInitialUrl().catch((error: unknown) => console.warn('Reading the initial URL failed', error));
    const subscription = Linking.addEventListener('url', ({ url }) => captureUrl(url));
    return () => subscription.remove();
  }, [services]);
}

export function clearPendingLink(): void {
  pendingRoute.setState(null);
}

export function useOpenPendingLink(): void {
  const route = useStore(pendingRoute);
  useEffect(() => {
    if (route === null) return;
    clearPendingLink();
    router.navigate(route);
  }, [route]);
}
