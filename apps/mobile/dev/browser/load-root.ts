import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ComponentType } from 'react';
import { TextInput } from 'react-native';
import { loadBrowserStorage } from './browser-storage';

export async function loadBrowserRoot(): Promise<{ default: ComponentType }> {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // Skia reads CanvasKit when it is imported.
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  const { createBrowserRoot } = await import('./browser-root');
  return { default: createBrowserRoot(await loadBrowserStorage()) };
}
