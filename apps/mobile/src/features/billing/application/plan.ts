import type { Price } from '@cwg/contracts';
import { changeMe, refreshMe } from '@/features/session/application/session';
import { localBilling, requestTrial } from '../data/billing';

export function loadPrice(): Promise<Price> {
  return localBilling.getAnnualPrice();
}

export async function startTrial(): Promise<void> {
  changeMe({ user: await requestTrial() });
}

/** The plan that the app shows is always the server's word. */
export async function subscribe(): Promise<void> {
  await localBilling.purchase();
  await refreshMe();
}

/** Whether there was a running subscription to restore. */
export async function restorePurchases(): Promise<boolean> {
  const entitlement = await localBilling.restore();
  await refreshMe();
  return entitlement?.source === 'subscription' && entitlement.status === 'active';
}
