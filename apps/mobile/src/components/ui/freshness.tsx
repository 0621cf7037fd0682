import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { refreshAll, useRefreshing, type AnyCopy } from '@/infrastructure/server-copy';
import { strings } from '@/localization/strings';
import { LoadingOrFailure, Notice } from './notice';
import { useStandingFailure } from './use-standing-failure';

const words = strings.saved;
/** A refresh that is quicker than this passes without a word. */
const SLOW_MS = 2000;

/** The page's own subject first: without it there is nothing to show. */
export type Shown = readonly [AnyCopy, ...AnyCopy[]];

function SlowNotice(): ReactNode {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow && <Notice>{words.updating}</Notice>;
}

/** Refreshes what a page shows while it is in front, and says so when that may be out of date. */
export function Freshness({ shows }: { shows: Shown }): ReactNode {
  const inFront = useIsFocused();
  const refreshing = useRefreshing(shows, inFront);
  const failure = useStandingFailure(refreshing.failure);
  const hasSubject = shows[0].use((value) => value !== null);
  const retry = (): Promise<unknown> => refreshAll(shows);

  if (!hasSubject) return <LoadingOrFailure failure={failure} onRetry={retry} />;
  if (!failure) return inFront && refreshing.busy && <SlowNotice />;
  const calm = { offline: words.offline, reconnected: words.updating }[failure.code];
  return (
    <Notice warn={!calm} action={{ label: strings.common.retry, onPress: retry }}>
      {calm ?? words.after(failure.message)}
    </Notice>
  );
}
