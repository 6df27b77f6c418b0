import type { KeepAwake } from '../../src/platform/keep-awake';

export interface FakeKeepAwake extends KeepAwake {
  activeTags: ReadonlySet<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    acquireLock(tag) {
      activeTags.add(tag);
      return () => activeTags.delete(tag);
    },
  };
}
