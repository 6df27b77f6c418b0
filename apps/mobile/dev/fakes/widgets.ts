import type { WidgetEntry, Widgets } from '../../src/platform/widgets';

export interface FakeWidgets extends Widgets {
  getTimeline(): readonly WidgetEntry[];
}

export function createFakeWidgets(): FakeWidgets {
  let timeline: readonly WidgetEntry[] = [];
  return {
    isSupported: true,
    updateTimeline(entries) {
      timeline = entries;
    },
    getTimeline: () => timeline,
  };
}
