import type { Forecast } from '@cwg/contracts';
import { router } from 'expo-router';

/** Opens Plan ride as it was for this forecast, at another start if one is given. */
export function planAgain({ id, routeId }: Forecast, at?: string): void {
  router.push({ pathname: '/plan/[routeId]', params: { routeId, from: id, ...(at && { at }) } });
}
