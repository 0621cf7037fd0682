import type { ComponentProps, ReactNode } from 'react';
import { ask, type Question } from './questions';
import { TaskAction } from './task-action';
import { announce } from './toasts';
import { useTask } from './use-task';

interface ConfirmedActionProps<Answer> extends Omit<ComponentProps<typeof TaskAction>, 'task'> {
  question: Question<Answer>;
  work(answer: Answer): Promise<unknown>;
  /** What the rider is told afterwards, wherever they are by then. */
  done: string;
  next?(): void;
}

/** A button that asks first. */
export function ConfirmedAction<const Answer>(props: ConfirmedActionProps<Answer>): ReactNode {
  const { question, work, done, next, ...action } = props;
  const task = useTask(
    async () => {
      const answer = await ask(question);
      if (answer === null) return false;
      await work(answer);
      announce(done);
      return true;
    },
    { next: (confirmed) => confirmed && next?.() },
  );
  return <TaskAction {...action} task={task} />;
}
