import { useState, type ReactNode } from 'react';
import { RIDER } from '@/infrastructure/query-client';
import type { ServerCopy } from '@/infrastructure/server-copy';
import { LoadingOrFailure } from './notice';
import { Page } from './page';
import { useLoaded } from './use-loaded';

interface ItemPageProps<Item> {
  list: ServerCopy<Item[]>;
  id: string;
  /** For an item that the list does not hold, as when a link leads here. */
  load(id: string): Promise<Item>;
  render(item: Item): ReactNode;
}

/** A page about one item of a list, which follows its changes and says when it is gone. */
export function ItemPage<Item extends { id: string }>(props: ItemPageProps<Item>): ReactNode {
  const { list, id, load, render } = props;
  const listed = list.use((items) => items?.find((item) => item.id === id));
  const { value, failure, reload } = useLoaded([RIDER, 'item', id], () => load(id), !listed);
  // An item that is deleted from its own page stays drawn while the page slides away.
  const [lastListed, setLastListed] = useState(listed);
  if (listed && listed !== lastListed) setLastListed(listed);

  const item = listed ?? (failure?.code === 'not_found' ? undefined : (value ?? lastListed));
  if (item) return render(item);
  return (
    <Page>
      <LoadingOrFailure failure={failure} onRetry={reload} />
    </Page>
  );
}
