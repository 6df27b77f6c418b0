import type { BlockSummary, SessionSummary } from '@tracker/core';
import type { KeyValueStore } from '../../platform/key-value-store';
import { createJsonMap, type JsonMap } from '../storage/json-storage';

type SummaryHeader = Omit<SessionSummary, 'blocks'>;
type BlocksBySessionId = Record<string, BlockSummary[]>;

const blockLoaders = new WeakMap<SummaryHeader, () => BlocksBySessionId>();

// With one shared getter all summaries keep one hidden class; a closure each would slow every pass over them.
const LAZY_BLOCKS_PROPERTY: PropertyDescriptor = {
  enumerable: true,
  get(this: SummaryHeader): BlockSummary[] {
    return blockLoaders.get(this)?.()[this.id] ?? [];
  },
};

function attachLazyBlocks(header: SummaryHeader, loadBlocks: () => BlocksBySessionId): SessionSummary {
  blockLoaders.set(header, loadBlocks);
  return Object.defineProperty(header, 'blocks', LAZY_BLOCKS_PROPERTY) as SessionSummary;
}

/** Stores the summaries of a month under two keys, so that start-up does not parse their sets. */
export class SummaryMonths {
  private readonly headers: JsonMap<SummaryHeader[]>;
  private readonly blocks: JsonMap<BlocksBySessionId>;

  constructor(store: KeyValueStore) {
    this.headers = createJsonMap(store, 'headers');
    this.blocks = createJsonMap(store, 'blocks');
  }

  /** Oldest first. Omits a month that lost one of its keys, so that its summaries are rebuilt. */
  listMonths(): string[] {
    const monthsWithBlocks = new Set(this.blocks.listIds());
    return this.headers
      .listIds()
      .filter((month) => monthsWithBlocks.has(month))
      .sort();
  }

  /** The first access to `blocks` of a returned summary reads the blocks of the whole month. */
  readMonth(month: string): SessionSummary[] {
    let blocksBySessionId: BlocksBySessionId | null = null;
    const loadBlocks = (): BlocksBySessionId => (blocksBySessionId ??= this.blocks.get(month) ?? {});
    const headers = this.headers.get(month) ?? [];
    return headers.map((header) => attachLazyBlocks(header, loadBlocks));
  }

  writeMonth(month: string, summaries: readonly SessionSummary[]): void {
    const headers: SummaryHeader[] = [];
    const blocksBySessionId: BlocksBySessionId = {};
    for (const { blocks, ...header } of summaries) {
      headers.push(header);
      blocksBySessionId[header.id] = blocks;
    }
    this.blocks.set(month, blocksBySessionId);
    this.headers.set(month, headers);
  }
}
