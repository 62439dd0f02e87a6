import type { RunExclusive } from './dependencies';

/** Returns named FIFO locks that are exclusive within this JavaScript runtime. */
export function createKeyedMutex(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
    lastTasks.set(name, result);
    return result.finally(() => {
      if (lastTasks.get(name) === result) lastTasks.delete(name);
    });
  };
}
