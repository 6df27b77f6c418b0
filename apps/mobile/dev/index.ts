import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Each root imports modules that cannot load on the other's platform.
// Loading starts before any render, because a background launch needs the phone root's location task.
const rootModule =
  Platform.OS === 'web'
    ? import('./browser/load-root').then(({ loadBrowserRoot }) => loadBrowserRoot())
    : import('./phone-root');

registerRootComponent(lazy(() => rootModule));
