import type { Route } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { TaskAction, useTask } from '@/components/ui';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { addSampleRoute } from '../application/importing';

/** Only the demo has a sample route. */
export function SampleRouteAction({ onAdded }: { onAdded(route: Route): void }): ReactNode {
  const demo = me.use((rider) => rider?.demo);
  const task = useTask(addSampleRoute, {
    next: onAdded,
    late: ({ name }) => strings.importRoute.late(name),
  });
  return demo && <TaskAction look="text" label={strings.home.sample} task={task} />;
}
