import { useCallback, useState, type ReactNode } from 'react';
import { LoadingOrFailure } from './notice';
import { Page } from './page';
import { useLoaded } from './use-loaded';

interface ItemPageProps<Item> {
  list: { find(id: string): Item | undefined; open(id: string): Promise<Item> };
  id: string;
  render(item: Item): ReactNode;
}

function OpeningPage<Item>({ list, id, render }: ItemPageProps<Item>): ReactNode {
  const { value, failure, reload } = useLoaded(useCallback(() => list.open(id), [list, id]));
  if (value) return render(value);
  return (
    <Page>
      <LoadingOrFailure failure={failure} onRetry={reload} />
    </Page>
  );
}

/** A page about one item: at once when it is in memory, and after loading it when a link leads here. */
export function ItemPage<Item>(props: ItemPageProps<Item>): ReactNode {
  const [known] = useState(() => props.list.find(props.id));
  return known ? props.render(known) : <OpeningPage {...props} />;
}
