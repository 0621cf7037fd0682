import { router } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';
import { Action, announce, Notice, Page, Spinner, useLoaded } from '@/components/ui';
import { useSession } from '@/features/session/application/session';
import { strings } from '@/localization/strings';
import { finishAuthorization } from '../application/authorization';

const RETRYABLE = ['offline', 'timeout', 'server'];

/** Where the platform's page returns to. */
export function AuthorizedScreen({ code, error }: { code?: string; error?: string }): ReactNode {
  const signedIn = useSession(({ status }) => status === 'signed-in');
  const finish = useCallback(() => finishAuthorization(code, error), [code, error]);
  const { value: purpose, failure, reload } = useLoaded(finish);

  useEffect(() => {
    if (purpose === 'connect') announce(strings.connections.connected);
    if (purpose) router.dismissTo(purpose === 'connect' ? '/connections' : '/');
  }, [purpose]);

  if (!failure)
    return (
      <Page>
        <Spinner />
      </Page>
    );
  const retry = { label: strings.common.retry, onPress: reload };
  return (
    <Page>
      <Notice warn action={RETRYABLE.includes(failure.code) ? retry : undefined}>
        {failure.message}
      </Notice>
      <Action
        label={strings.common.back}
        onPress={() => router.dismissTo(signedIn ? '/connections' : '/sign-in')}
      />
    </Page>
  );
}
