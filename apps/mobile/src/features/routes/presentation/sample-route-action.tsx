import type { Route } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Action, FieldError, useTask } from '@/components/ui';
import { useMe } from '@/features/session/application/session';
import { strings } from '@/localization/strings';
import { addSampleRoute } from '../application/routes';

/** Only the demo has a sample route. */
export function SampleRouteAction({ onAdded }: { onAdded(route: Route): void }): ReactNode {
  const demo = useMe(({ me }) => me?.demo);
  const task = useTask(async () => onAdded(await addSampleRoute()));
  if (!demo) return null;
  return (
    <>
      <Action look="text" label={strings.home.sample} busy={task.busy} onPress={task.run} />
      <FieldError>{task.failure?.message}</FieldError>
    </>
  );
}
