import type { Me, Price, User } from '@cwg/contracts';
import { changeMe, me } from '@/features/session/application/me';
import { asFailure } from '@/infrastructure/failure';
import { localBilling, requestTrial } from '../data/billing';

/** The server's word on the plan, but a saved one still ends on its date. */
export function planAt({ plan, proExpiresAt, trialEndsAt }: User, now: number): User['plan'] {
  const runs = (end: string | null): boolean => end !== null && now < Date.parse(end);
  if (plan === 'pro' && runs(proExpiresAt)) return 'pro';
  return plan !== 'free' && runs(trialEndsAt) ? 'trial' : 'free';
}

/** A saved count still refills on Monday. */
export function forecastsLeft({ quota }: Me, now: number): number {
  return now >= Date.parse(quota.resetsAt) ? quota.limit : quota.remaining;
}

export function loadPrice(): Promise<Price> {
  return localBilling.getAnnualPrice();
}

export async function startTrial(): Promise<void> {
  try {
    changeMe({ user: await requestTrial() });
  } catch (error) {
    // An earlier tap, whose answer was lost, may have started it.
    const refused = asFailure(error).code === 'conflict';
    if (!refused || (await me.reread()).user.plan !== 'trial') throw error;
  }
}

export async function subscribe(): Promise<void> {
  await localBilling.purchase();
  await me.reread();
}

/** Whether there was a running subscription to restore. */
export async function restorePurchases(): Promise<boolean> {
  const entitlement = await localBilling.restore();
  await me.reread();
  return entitlement?.source === 'subscription' && entitlement.status === 'active';
}
