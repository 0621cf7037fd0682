import type { ReactNode } from 'react';
import { announce, TaskAction, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { restorePurchases } from '../application/plan';

const words = strings.paywall;

export function RestoreAction(): ReactNode {
  const task = useTask(async () => {
    announce((await restorePurchases()) ? words.restored : words.nothingToRestore);
  });
  return <TaskAction look="text" label={words.restore} task={task} />;
}
