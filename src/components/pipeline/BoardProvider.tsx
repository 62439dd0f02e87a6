import type { Funnel } from '@shoal/core/contract/jobs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useStableCallback } from '@/hooks/ui/stable-callback';
import {
  BoardContext,
  type BoardState,
  type CardActions,
  CardActionsContext,
  StageCountsContext,
} from './board-context';

interface Props {
  state: BoardState;
  stageCounts: Funnel | undefined;
  actions: CardActions;
  children: ReactNode;
}

/** Each context value changes only with its content, so that a move renders only the columns that it changes. */
export function BoardProvider({ state, stageCounts, actions, children }: Props): ReactElement {
  const { boardQuery, selection } = state;
  const stableState = useMemo(() => ({ boardQuery, selection }), [boardQuery, selection]);
  const openCard = useStableCallback(actions.openCard);
  const moveCards = useStableCallback(actions.moveCards);
  const undoHire = useStableCallback(actions.undoHire);
  const selectCard = useStableCallback(actions.selectCard);
  const stableActions = useMemo(
    () => ({ openCard, moveCards, undoHire, selectCard }),
    [openCard, moveCards, undoHire, selectCard],
  );
  return (
    <BoardContext value={stableState}>
      <CardActionsContext value={stableActions}>
        <StageCountsContext value={stageCounts}>{children}</StageCountsContext>
      </CardActionsContext>
    </BoardContext>
  );
}
