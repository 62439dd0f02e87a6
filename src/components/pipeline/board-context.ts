import type { Funnel } from '@shoal/core/contract/jobs';
import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import { createContext, use } from 'react';
import type { BoardQuery } from '@/hooks/pipeline';
import type { Selection } from '@/hooks/ui/selection';

/** Has its own context, with a constant value, so that a change to the board does not render every card. */
export interface CardActions {
  openCard: (card: PipelineEntry) => void;
  /** With `stage` "hired" it opens the assignment creator and sends no request. */
  moveCards: (cards: PipelineEntry[], stage: Stage) => void;
  undoHire: (card: PipelineEntry) => Promise<void>;
  selectCard: (card: PipelineEntry, isSelected: boolean) => void;
}

export interface BoardState {
  boardQuery: BoardQuery;
  selection: Selection<PipelineEntry>;
}

export const CardActionsContext = createContext<CardActions | null>(null);
export const StageCountsContext = createContext<Funnel | undefined>(undefined);
export const BoardContext = createContext<BoardState | null>(null);

export function useBoard(): BoardState {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard must be called inside a BoardContext provider.');
  return board;
}

export function useCardActions(): CardActions {
  const actions = use(CardActionsContext);
  if (!actions) throw new Error('useCardActions must be called inside a CardActionsContext provider.');
  return actions;
}
