import { instantOf, startTimeProblem, type Pause } from '@cwg/contracts';
import { shortestDurationMin } from './clock/duration';
import type { Figures } from './wording/figures';

// What is wrong with a plan, or null. The form and the server both ask.

export function durationProblem(durationMin: number, km: number, figures: Figures): string | null {
  const leastMin = shortestDurationMin(km);
  if (durationMin >= leastMin) return null;
  return `Nobody rides ${figures.of('distance', km)} that fast. Allow at least ${leastMin} minutes.`;
}

export function pauseProblem(pause: Pause, km: number, figures: Figures): string | null {
  if (pause.km < km) return null;
  return `A stop must come before the finish, which is at ${figures.place(km, 1)}.`;
}

export function returnProblem(
  returnAt: number,
  arrivalAt: number,
  now: number,
  figures: Figures,
): string | null {
  if (returnAt >= arrivalAt) return startTimeProblem(Math.max(now, returnAt), now);
  return `The ride home starts before you arrive, at about ${figures.time(instantOf(arrivalAt))}.`;
}
