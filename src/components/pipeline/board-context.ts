import type { Funnel } from '@shoal/core/contract/jobs';
import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import { createContext, use } from 'react';
import type { BoardQuery } from '@/hooks/pipeline';
import type { Selection } from '@/hooks/selection';

export interface BoardState {
  boardQuery: BoardQuery;
  stageCounts: Funnel | undefined;
  selection: Selection<PipelineEntry>;
  openCard: (card: PipelineEntry) => void;
  /** With `stage` "hired" it opens the assignment creator and sends no request. */
  moveCards: (cards: PipelineEntry[], stage: Stage) => void;
  undoHire: (card: PipelineEntry) => Promise<void>;
}

export const BoardContext = createContext<BoardState | null>(null);

export function useBoard(): BoardState {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard must be called inside a BoardContext provider.');
  return board;
}
