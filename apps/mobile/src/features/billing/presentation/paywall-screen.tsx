import type { Price } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  announce,
  LoadingOrFailure,
  Card,
  ThemedText,
  Hint,
  Notice,
  Page,
  TaskAction,
  useLoaded,
  useNow,
  useTask,
} from '@/components/ui';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { forecastsLeft, loadPrice, planAt, startTrial, subscribe } from '../application/plan';
import { RestoreAction } from './restore-action';

const words = strings.paywall;

function priceLabel({ amount, currency }: Price): string {
  return words.perYear(new Intl.NumberFormat('en', { style: 'currency', currency }).format(amount));
}

interface OfferProps {
  label: string;
  main: boolean;
  take(): Promise<void>;
  thanks: string;
}

function Offer({ label, main, take, thanks }: OfferProps): ReactNode {
  const task = useTask(() => take().then(() => announce(thanks)), { next: () => router.back() });
  return <TaskAction look={main ? 'main' : 'outline'} label={label} task={task} />;
}

export function PaywallScreen(): ReactNode {
  const now = useNow();
  const rider = me.use();
  const price = useLoaded(['price'], loadPrice);
  const plan = rider && planAt(rider.user, now);
  const canTry = rider?.user.trialEligible ?? false;
  if (plan === 'pro') {
    return (
      <Page shows={[me]}>
        <Notice>{words.subscribed}</Notice>
      </Page>
    );
  }

  return (
    <Page shows={[me]}>
      {plan === 'trial' && <Notice>{words.trialRunning}</Notice>}
      {plan === 'free' && forecastsLeft(rider!, now) === 0 && <Notice warn>{words.spent}</Notice>}
      <ThemedText kind="headline" role="heading" aria-level={2}>
        {words.heading}
      </ThemedText>
      <ThemedText tone="quiet">{words.detail}</ThemedText>
      {canTry && (
        <Card>
          <Offer main label={words.startTrial} take={startTrial} thanks={words.trialStarted} />
          <Hint>{words.trialDetail}</Hint>
        </Card>
      )}
      {price.value ? (
        <Card>
          <ThemedText kind="heading">{priceLabel(price.value)}</ThemedText>
          <Offer
            main={!canTry}
            label={words.subscribe}
            take={subscribe}
            thanks={words.subscribed}
          />
          <Hint>{words.stores[price.value.store]}</Hint>
        </Card>
      ) : (
        <LoadingOrFailure failure={price.failure} onRetry={price.reload} />
      )}
      <RestoreAction />
    </Page>
  );
}
