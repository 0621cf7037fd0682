import type { ForecastRequest } from '@cwg/contracts';
import { router } from 'expo-router';
import { useTask, type Task } from '@/components/ui';
import { strings } from '@/localization/strings';
import { runForecast } from '../application/run-forecast';

/** Makes a forecast and opens it, or the paywall if the quota is spent. */
export function useForecasting(open: 'push' | 'replace'): Task<[ForecastRequest]> {
  return useTask(runForecast, {
    next: (made) =>
      made === 'quota-spent' ? router.push('/paywall') : router[open](`/forecast/${made.id}`),
    late: (made) =>
      made === 'quota-spent' ? strings.paywall.spent : strings.plan.late(made.routeName),
  });
}
