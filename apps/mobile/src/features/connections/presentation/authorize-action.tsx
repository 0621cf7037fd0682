import type { ComponentProps, ReactNode } from 'react';
import { Action, FieldError, useTask } from '@/components/ui';
import { authorize } from '../application/authorization';

interface AuthorizeActionProps extends Pick<ComponentProps<typeof Action>, 'label' | 'look'> {
  platform: string;
  purpose: Parameters<typeof authorize>[1];
}

export function AuthorizeAction({ platform, purpose, ...action }: AuthorizeActionProps): ReactNode {
  const task = useTask(() => authorize(platform, purpose));
  return (
    <>
      <Action {...action} busy={task.busy} onPress={task.run} />
      <FieldError>{task.failure?.message}</FieldError>
    </>
  );
}
