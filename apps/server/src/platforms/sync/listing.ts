import type { Visibility } from '@cwg/contracts';
import type { AthleteApi, Listing, Span } from '../adapters/adapter';
import { isFault, PlatformError } from '../platform-error';

export const MAX_PAGES = 500;
const MAX_ITEMS = 50_000;

export interface Listed<Item> {
  /** By external id, since an item can slip onto two pages. */
  items: Map<string, Item>;
  /** How many pages were read before the first error. */
  soundPages: number;
  /** Null only if every page and item was read, so that what is absent is really gone. */
  error: PlatformError | null;
}

/** Reads as much of a listing as it can, and keeps what the granted scope allows. */
export async function readListing<Item extends { externalId: string; visibility: Visibility }>(
  listing: Listing<Item>,
  api: AthleteApi,
  scope: string,
  span: Span = { since: null, skipPages: 0 },
): Promise<Listed<Item>> {
  const listed: Listed<Item> = { items: new Map(), soundPages: 0, error: null };
  const access = listing.access?.(scope.split(' ')) ?? 'all';
  if (access === 'none') return listed;

  let [pages, entries] = [0, 0];
  try {
    for await (const page of listing.pages(api, span)) {
      if (++pages > MAX_PAGES || (entries += page.length) > MAX_ITEMS) {
        throw new PlatformError('failed', 'listing too long');
      }
      for (const entry of page) {
        const { data: wanted } = listing.wanted.safeParse(entry);
        if (wanted === false) continue;
        const item = wanted && listing.item.safeParse(entry).data;
        if (!item) listed.error ??= new PlatformError('failed', 'unreadable item in a listing');
        else if (access === 'all' || item.visibility !== 'private') {
          listed.items.set(item.externalId, item);
        }
      }
      if (!listed.error) listed.soundPages = pages;
    }
  } catch (error) {
    if (!(error instanceof PlatformError) || isFault(error, 'unauthorized')) throw error;
    listed.error = error;
  }
  return listed;
}
