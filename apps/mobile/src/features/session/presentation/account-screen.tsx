import type { User } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, ask, Card, ThemedText, Overline, Page, useNow, useTask } from '@/components/ui';
import { planAt } from '@/features/billing/application/plan';
import { RestoreAction } from '@/features/billing/presentation/restore-action';
import { waysIn } from '@/features/connections/application/ways-in';
import { WaysInSection } from '@/features/connections/presentation/ways-in-section';
import { dateLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { me } from '../application/me';
import { signOut } from '../application/session';

const words = strings.account;

function planDetail(plan: User['plan'], { trialEndsAt, proExpiresAt }: User): string | null {
  if (plan === 'pro') return proExpiresAt && words.proUntil(dateLabel(proExpiresAt));
  const sentence = plan === 'trial' ? words.trialEnds : words.trialEnded;
  return trialEndsAt && sentence(dateLabel(trialEndsAt));
}

function PlanCard({ user }: { user: User }): ReactNode {
  const plan = planAt(user, useNow());
  const detail = planDetail(plan, user);
  return (
    <Card>
      <Overline>{words.plan}</Overline>
      <ThemedText kind="heading">{words.plans[plan]}</ThemedText>
      {detail && <ThemedText tone="quiet">{detail}</ThemedText>}
      {plan !== 'pro' && <Action label={words.upgrade} onPress={() => router.push('/paywall')} />}
      <RestoreAction />
    </Card>
  );
}

function askToSignOutOffline(): Promise<unknown> {
  const { question, detail, confirm } = words.signOutOffline;
  return ask({
    title: question,
    detail,
    answers: [{ value: true, label: confirm, destructive: true }],
  });
}

export function AccountScreen(): ReactNode {
  const user = me.use((rider) => rider?.user);
  const leaving = useTask(() => signOut(askToSignOutOffline));

  return (
    <Page title={words.title} shows={[me, waysIn]}>
      {user && <PlanCard user={user} />}
      <WaysInSection />
      <Action
        look="outline"
        label={strings.connections.title}
        onPress={() => router.push('/connections')}
      />
      <Action look="outline" label={words.signOut} busy={leaving.busy} onPress={leaving.run} />
      <Action look="danger" label={words.remove} onPress={() => router.push('/delete-account')} />
    </Page>
  );
}
