import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { formatCount } from '@/lib/format';
import { useBoard, useCardActions } from './board-context';
import { MoveMenu } from './MoveMenu';

export function SelectionActions(): ReactElement {
  const { selection } = useBoard();
  const { moveCards } = useCardActions();
  const cards = selection.items;
  return (
    <SelectionBar selectedCount={cards.length} onClear={selection.clear}>
      <MoveMenu cards={cards} />
      <Button
        label={`Hire ${formatCount(cards.length)}`}
        className="grow px-3"
        onPress={() => moveCards(cards, 'hired')}
      />
    </SelectionBar>
  );
}
