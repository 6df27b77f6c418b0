import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ComponentType } from 'react';
import { loadBrowserStorage } from './browser-storage';
import { applyBrowserWorkarounds } from './browser-workarounds';

export async function loadBrowserRoot(): Promise<{ default: ComponentType }> {
  applyBrowserWorkarounds();
  // Skia reads CanvasKit when it is imported.
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  const { createBrowserRoot } = await import('./browser-root');
  return { default: createBrowserRoot(await loadBrowserStorage()) };
}
