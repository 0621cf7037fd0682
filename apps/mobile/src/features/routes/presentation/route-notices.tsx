import type { Route } from '@cwg/contracts';
import { useEffect, useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { markNoticesSeen, seenKinds } from '../application/seen-notices';

/** What the import left out or mended, on the rider's first visit only. */
export function RouteNotices({ route }: { route: Route }): ReactNode {
  const [seenBefore] = useState(() => seenKinds(route));
  useEffect(() => markNoticesSeen(route), [route]);
  const unseen = route.notices?.filter(({ kind }) => !seenBefore.includes(kind)) ?? [];
  return unseen.length > 0 && <Notice>{unseen.map(({ message }) => message).join(' ')}</Notice>;
}
