import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useRef, useState } from 'react';
import { asFailure, type Failure } from '@/infrastructure/failure';
import { strings } from '@/localization/strings';
import { announce } from './toasts';
import { useStandingFailure } from './use-standing-failure';

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
  failure: Failure | null;
}

interface Sequel<Result> {
  /** Where the rider goes next. It runs only if they are still on the screen that began the task. */
  next?(result: Result): unknown;
  /** What to tell a rider who has moved on. */
  late?(result: Result): string | undefined;
}

/** Something that a rider sets going: one run at a time, with its spinner and its failure. */
export function useTask<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
  { next, late }: Sequel<Result> = {},
): Task<Args> {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const running = useRef(false);
  const navigation = useContext(NavigationContext);
  const movedOn = (): boolean => navigation?.isFocused() === false;

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      const result = await work(...args);
      if (movedOn()) announce(late?.(result));
      else await next?.(result);
      setState({ busy: false });
    } catch (error) {
      const { code, message } = asFailure(error);
      if (movedOn() && code !== 'unauthorized') announce(strings.failures.leftBehind(message));
      setState({ busy: false, error });
    }
    running.current = false;
  }
  return { run, busy: state.busy, failure: useStandingFailure(state.error) };
}
