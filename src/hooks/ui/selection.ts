import { useCallback, useMemo, useState } from 'react';

export interface Selection<Item> {
  /** As they were when they were ticked. */
  items: Item[];
  /** The `value` and `onChange` of a checkbox that stands for these items: one row's, or all that are shown. */
  checkbox: (items: readonly Item[]) => { value: boolean | 'mixed'; onChange: (ticked: boolean) => void };
  remove: (items: readonly Item[]) => void;
  clear: () => void;
}

/** The rows that are ticked, for acting on many at once. The result keeps its identity until they change. */
export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [ticked, setTicked] = useState<ReadonlyMap<string, Item>>(new Map());

  const tick = useCallback((items: readonly Item[], on: boolean): void => {
    setTicked((before) => {
      if (!on && !items.some(({ id }) => before.has(id))) return before;
      const after = new Map(before);
      for (const item of items) {
        if (on) after.set(item.id, item);
        else after.delete(item.id);
      }
      return after;
    });
  }, []);

  return useMemo(
    () => ({
      items: [...ticked.values()],
      checkbox(items) {
        const count = items.filter(({ id }) => ticked.has(id)).length;
        return { value: count > 0 && (count === items.length || 'mixed'), onChange: (on) => tick(items, on) };
      },
      remove: (items) => tick(items, false),
      clear: () => setTicked(new Map()),
    }),
    [ticked, tick],
  );
}
