import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Action, announce, LoadingOrFailure, Page, useTask } from '@/components/ui';
import { useSession } from '@/features/session/application/session';
import { strings } from '@/localization/strings';
import { finishAuthorization } from '../application/authorization';

/** Where the platform's page returns to. */
export function AuthorizedScreen({ code, error }: { code?: string; error?: string }): ReactNode {
  const signedIn = useSession(({ status }) => status === 'signed-in');
  const { run, failure } = useTask(
    async () => {
      const purpose = await finishAuthorization(code, error);
      if (purpose === 'connect') announce(strings.connections.connected);
      return purpose;
    },
    { next: (purpose) => router.dismissTo(purpose === 'connect' ? '/connections' : '/') },
  );
  const finish = useEffectEvent(run);
  useEffect(() => void finish(), [code, error]);

  return (
    <Page>
      <LoadingOrFailure failure={failure} onRetry={run} />
      {failure && (
        <Action
          label={strings.common.back}
          onPress={() => router.dismissTo(signedIn ? '/connections' : '/sign-in')}
        />
      )}
    </Page>
  );
}
