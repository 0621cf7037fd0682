import type { ComponentProps, ReactNode } from 'react';
import { TaskAction, useTask } from '@/components/ui';
import { beginAuthorization, openAuthorizationPage } from '../application/authorization';

interface AuthorizeActionProps extends Pick<ComponentProps<typeof TaskAction>, 'label' | 'look'> {
  platform: string;
  purpose: Parameters<typeof beginAuthorization>[1];
}

export function AuthorizeAction({ platform, purpose, ...action }: AuthorizeActionProps): ReactNode {
  const task = useTask(() => beginAuthorization(platform, purpose), {
    next: openAuthorizationPage,
  });
  return <TaskAction {...action} task={task} />;
}
