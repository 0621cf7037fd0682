import { DAY_MS, instantOf, TRIAL_DAYS, type Entitlement, type User } from '@cwg/contracts';

const TRIAL_MS = TRIAL_DAYS * DAY_MS;

export interface PlanRecord {
  trialStartedAt: string | null;
  proExpiresAt: string | null;
  deviceTrialUsed: number;
}

type Plan = Pick<
  User,
  'plan' | 'trialEligible' | 'trialStartedAt' | 'trialEndsAt' | 'proExpiresAt'
>;

export function trialEnd(startedAt: string): number {
  return Date.parse(startedAt) + TRIAL_MS;
}

/** Worked out from dates on every call, so that nothing has to run when a period ends. */
export function planOf(record: PlanRecord, now: number): Plan {
  const { trialStartedAt, proExpiresAt } = record;
  const trialEndsAt = trialStartedAt && instantOf(trialEnd(trialStartedAt));
  const runs = (end: string | null): boolean => end !== null && now < Date.parse(end);
  const plan = runs(proExpiresAt) ? 'pro' : runs(trialEndsAt) ? 'trial' : 'free';
  const trialEligible = plan === 'free' && !trialStartedAt && !record.deviceTrialUsed;
  return { plan, trialEligible, trialStartedAt, trialEndsAt, proExpiresAt };
}

export function entitlementOf({ plan, trialEndsAt, proExpiresAt }: Plan): Entitlement | null {
  const status = plan === 'free' ? 'expired' : 'active';
  if (proExpiresAt && plan !== 'trial') {
    return { source: 'subscription', status, periodEnd: proExpiresAt };
  }
  return trialEndsAt ? { source: 'trial', status, periodEnd: trialEndsAt } : null;
}
