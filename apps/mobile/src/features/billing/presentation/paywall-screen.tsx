import type { Price } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Action,
  announce,
  LoadingOrFailure,
  Card,
  ThemedText,
  Hint,
  Notice,
  Page,
  FieldError,
  useLoaded,
  useTask,
} from '@/components/ui';
import { useMe } from '@/features/session/application/session';
import { strings } from '@/localization/strings';
import { loadPrice, startTrial, subscribe } from '../application/plan';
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
  const task = useTask(async () => {
    await take();
    announce(thanks);
    router.back();
  });
  return (
    <>
      <Action look={main ? 'main' : 'outline'} label={label} busy={task.busy} onPress={task.run} />
      <FieldError>{task.failure?.message}</FieldError>
    </>
  );
}

export function PaywallScreen(): ReactNode {
  const me = useMe((state) => state.me);
  const price = useLoaded(loadPrice);
  const canTry = me?.user.trialEligible ?? false;
  if (me?.user.plan === 'pro') {
    return (
      <Page>
        <Notice>{words.subscribed}</Notice>
      </Page>
    );
  }

  return (
    <Page>
      {me?.user.plan === 'free' && me.quota.remaining === 0 && <Notice warn>{words.spent}</Notice>}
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
