import { create } from 'zustand';

/** The open overlays, lowest first. */
export const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns the function that takes the layer away again. */
export function addLayer(id: string): () => void {
  useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
