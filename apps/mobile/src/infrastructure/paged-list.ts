import { asFailure, type Failure } from './failure';
import { riderStore, type Store } from './rider-store';

interface Identified {
  /** Ids rise with time, so they order a list and serve as its cursor. */
  id: string;
}

export interface PagedState<Item> {
  /** Newest first. Null until the cache or the server has something to say. */
  items: Item[] | null;
  /** The oldest id fetched while there are more; null at the end, undefined before any fetch. */
  cursor: string | null | undefined;
  failure: Failure | null;
}

interface Source<Item> {
  fetchPage(cursor?: string): Promise<{ items: Item[]; nextCursor: string | null }>;
  fetchOne(id: string): Promise<Item>;
  load(): Promise<Item[] | undefined>;
  save(all: Item[], added: Item[]): Promise<void>;
}

/** A server list that shows from the cache at once, then refreshes a page at a time. */
export class PagedList<Item extends Identified> {
  readonly useState: Store<PagedState<Item>> = riderStore<PagedState<Item>>({
    items: null,
    cursor: undefined,
    failure: null,
  });

  constructor(private readonly source: Source<Item>) {}

  async restore(): Promise<void> {
    const cached = await this.source.load();
    if (cached && this.useState.getState().cursor === undefined) this.show(cached);
  }

  find(id: string): Item | undefined {
    return this.useState.getState().items?.find((item) => item.id === id);
  }

  /** From memory, the cache or the server, for a screen opened by a link. */
  async open(id: string): Promise<Item> {
    if (!this.find(id)) await this.restore();
    return this.find(id) ?? this.source.fetchOne(id);
  }

  private show(fresh: Item[], isGone: (item: Item) => boolean = () => false): Item[] {
    const replaced = new Set(fresh.map(({ id }) => id));
    const known = this.useState.getState().items ?? [];
    const kept = known.filter((item) => !replaced.has(item.id) && !isGone(item));
    const items = [...fresh, ...kept].sort((a, b) => (a.id < b.id ? 1 : -1));
    this.useState.setState({ items });
    return items;
  }

  put(fresh: Item[], isGone?: (item: Item) => boolean): void {
    const added = fresh.filter(({ id }) => !this.find(id));
    void this.source.save(this.show(fresh, isGone), added);
  }

  /** `startOver` also forgets older pages, after the server may have removed items anywhere. */
  async refresh({ startOver = false } = {}): Promise<void> {
    const { items, cursor } = this.useState.getState();
    const before = new Set(items?.map(({ id }) => id));
    try {
      const { items: page, nextCursor } = await this.source.fetchPage();
      // Items added while the call was under way are not gone, only newer than its answer.
      this.put(page, ({ id }) => before.has(id) && (startOver || id >= (nextCursor ?? '')));
      const joinsUp = !startOver && cursor !== undefined && nextCursor && before.has(nextCursor);
      this.useState.setState({ cursor: joinsUp ? cursor : nextCursor, failure: null });
    } catch (error) {
      this.useState.setState({ failure: asFailure(error) });
    }
  }

  async showMore(): Promise<void> {
    const { cursor } = this.useState.getState();
    if (!cursor) return;
    try {
      const { items, nextCursor } = await this.source.fetchPage(cursor);
      this.put(items, ({ id }) => id < cursor && id >= (nextCursor ?? ''));
      this.useState.setState({ cursor: nextCursor, failure: null });
    } catch (error) {
      this.useState.setState({ failure: asFailure(error) });
    }
  }
}
