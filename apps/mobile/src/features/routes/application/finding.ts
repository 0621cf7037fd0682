import type { Route } from '@cwg/contracts';

/** So that "etape" finds "L’Étape". */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** The routes whose names hold every typed word: the recently forecast first, then the newest. */
export function routesMatching(routes: readonly Route[], search: string): Route[] {
  const typed = plain(search).split(/\s+/);
  const lastUsed = ({ lastForecastAt }: Route): number => Date.parse(lastForecastAt ?? '') || 0;
  return routes
    .filter(({ name }) => typed.every((word) => !word || plain(name).includes(word)))
    .sort((a, b) => lastUsed(b) - lastUsed(a));
}
