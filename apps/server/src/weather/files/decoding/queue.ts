export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** A queue that runs its tasks one after the other. */
export function createQueue(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
