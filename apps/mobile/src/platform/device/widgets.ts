import type { Widgets } from '../widgets';

/** Android has no widgets; `widgets.ios.ts` is the iOS adapter. */
export function createDeviceWidgets(): Widgets {
  return { isSupported: false, updateTimeline: () => undefined };
}
