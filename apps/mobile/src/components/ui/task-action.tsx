import type { ComponentProps, ReactNode } from 'react';
import { Action } from './actions';
import { FieldError } from './field';
import type { Task } from './use-task';

interface TaskActionProps extends Omit<ComponentProps<typeof Action>, 'onPress' | 'busy'> {
  task: Omit<Task<[]>, 'run'> & { run(): unknown };
}

/** A task's button, which is also its retry, and why it last failed. */
export function TaskAction({ task, ...action }: TaskActionProps): ReactNode {
  return (
    <>
      <Action {...action} busy={task.busy} onPress={task.run} />
      <FieldError>{task.failure?.message}</FieldError>
    </>
  );
}
