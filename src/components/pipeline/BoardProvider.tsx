import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useStableCallback } from '@/hooks/ui/stable-callback';
import { BoardContext, type BoardState, type CardActions, CardActionsContext } from './board-context';

interface Props {
  state: BoardState;
  actions: CardActions;
  children: ReactNode;
}

export function BoardProvider({ state, actions, children }: Props): ReactElement {
  const openCard = useStableCallback(actions.openCard);
  const moveCards = useStableCallback(actions.moveCards);
  const undoHire = useStableCallback(actions.undoHire);
  const selectCard = useStableCallback(actions.selectCard);
  const stableActions = useMemo(
    () => ({ openCard, moveCards, undoHire, selectCard }),
    [openCard, moveCards, undoHire, selectCard],
  );
  return (
    <BoardContext value={state}>
      <CardActionsContext value={stableActions}>{children}</CardActionsContext>
    </BoardContext>
  );
}
