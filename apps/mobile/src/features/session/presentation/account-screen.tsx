import type { User } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Action,
  LoadingOrFailure,
  Card,
  ThemedText,
  Overline,
  Page,
  LoadFailure,
  useTask,
} from '@/components/ui';
import { RestoreAction } from '@/features/billing/presentation/restore-action';
import { dateLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { useWhenShown } from '@/navigation/use-when-shown';
import { refreshMe, signOut, useMe } from '../application/session';

const words = strings.account;

function planDetail({ plan, trialEndsAt, proExpiresAt }: User): string | null {
  if (plan === 'pro') return proExpiresAt && words.proUntil(dateLabel(proExpiresAt));
  const sentence = plan === 'trial' ? words.trialEnds : words.trialEnded;
  return trialEndsAt && sentence(dateLabel(trialEndsAt));
}

function PlanCard({ user }: { user: User }): ReactNode {
  const detail = planDetail(user);
  return (
    <Card>
      <Overline>{words.plan}</Overline>
      <ThemedText kind="heading">{words.plans[user.plan]}</ThemedText>
      {detail && <ThemedText tone="quiet">{detail}</ThemedText>}
      {user.plan !== 'pro' && (
        <Action label={words.upgrade} onPress={() => router.push('/paywall')} />
      )}
      <RestoreAction />
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  const { me, failure } = useMe();
  const leaving = useTask(signOut);
  useWhenShown(refreshMe);

  return (
    <Page title={words.title}>
      {me ? (
        <>
          <ThemedText tone="quiet">{me.user.email ?? words.platformOnly}</ThemedText>
          <LoadFailure failure={failure} showingSaved onRetry={refreshMe} />
          <PlanCard user={me.user} />
        </>
      ) : (
        <LoadingOrFailure failure={failure} onRetry={refreshMe} />
      )}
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
