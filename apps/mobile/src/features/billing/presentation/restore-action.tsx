import type { ReactNode } from 'react';
import { Action, announce, FieldError, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { restorePurchases } from '../application/plan';

const words = strings.paywall;

export function RestoreAction(): ReactNode {
  const task = useTask(async () => {
    announce((await restorePurchases()) ? words.restored : words.nothingToRestore);
  });
  return (
    <>
      <Action look="text" label={words.restore} busy={task.busy} onPress={task.run} />
      <FieldError>{task.failure?.message}</FieldError>
    </>
  );
}
