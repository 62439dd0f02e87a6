import { useCallback, useMemo, useState } from 'react';

export interface Selection<Item> {
  /** As they were when they were selected. */
  items: Item[];
  /** The `value` and `onChange` of a checkbox that stands for these items: one row's, or all that are shown. */
  checkbox: (items: readonly Item[]) => { value: boolean | 'mixed'; onChange: (isSelected: boolean) => void };
  remove: (items: readonly Item[]) => void;
  clear: () => void;
}

/** The selected rows, for bulk actions. The result keeps its identity until they change. */
export function useSelection<Item extends { id: string }>(): Selection<Item> {
  const [itemsById, setItemsById] = useState<ReadonlyMap<string, Item>>(new Map());

  const setSelected = useCallback((items: readonly Item[], isSelected: boolean): void => {
    setItemsById((before) => {
      if (!isSelected && !items.some(({ id }) => before.has(id))) return before;
      const after = new Map(before);
      for (const item of items) {
        if (isSelected) after.set(item.id, item);
        else after.delete(item.id);
      }
      return after;
    });
  }, []);

  return useMemo(
    () => ({
      items: [...itemsById.values()],
      checkbox(items) {
        const count = items.filter(({ id }) => itemsById.has(id)).length;
        return {
          value: count > 0 && (count === items.length || 'mixed'),
          onChange: (isSelected) => setSelected(items, isSelected),
        };
      },
      remove: (items) => setSelected(items, false),
      clear: () => setItemsById(new Map()),
    }),
    [itemsById, setSelected],
  );
}
