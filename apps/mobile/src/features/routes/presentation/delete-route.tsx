import type { Route } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { announce, ask, TaskAction, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { deleteRoute } from '../application/routes';

const words = strings.deleteRoute;

export function DeleteRoute({ route }: { route: Route }): ReactNode {
  const task = useTask(
    async () => {
      const sure = await ask({
        title: words.question,
        detail: words.detail,
        answers: [{ value: true, label: words.action, destructive: true }],
      });
      if (!sure) return false;
      await deleteRoute(route.id);
      announce(words.done);
      return true;
    },
    { next: (deleted) => deleted && router.dismissTo('/') },
  );
  return <TaskAction look="danger" label={words.action} task={task} />;
}
