import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import { STAGES } from '@shoal/core/rules/stages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useOpenThread } from '@/components/messages/MessageButton';
import { Menu } from '@/components/ui/Menu';
import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/components/ui/MenuList';
import { type CardActions, useCardActions } from './board-context';
import { STAGE_LOOKS } from './stages';

function buildMoveItems(cards: PipelineEntry[], moveCards: CardActions['moveCards']): MenuItem[] {
  const targetStages = STAGES.filter((stage) => cards.some((card) => card.stage !== stage));
  return targetStages.map((stage) => ({
    label: stage === 'hired' ? 'Hire' : `Move to ${STAGE_LOOKS[stage].label}`,
    icon: STAGE_LOOKS[stage].icon,
    destructive: stage === 'rejected',
    onPress: () => moveCards(cards, stage),
  }));
}

export function MoveMenu({ cards }: { cards: PipelineEntry[] }): ReactElement {
  const { moveCards } = useCardActions();
  return <MenuButton label="Move to" items={buildMoveItems(cards, moveCards)} />;
}

/** The alternative to dragging, for keyboards and screen readers. */
export function CardMenu({ card }: { card: PipelineEntry }): ReactElement {
  const { moveCards, undoHire } = useCardActions();
  const openThread = useOpenThread();
  const messageItem: MenuItem = {
    label: 'Message',
    icon: MessageCircle,
    onPress: () => openThread(card.talent_id),
  };
  const stageItems: MenuItem[] =
    card.stage === 'hired'
      ? [{ label: 'Undo hire', icon: Undo2, destructive: true, onPress: () => undoHire(card) }]
      : buildMoveItems([card], moveCards);
  return (
    <Menu
      label={`Actions for ${card.talent_name}`}
      className="md:min-h-9 md:min-w-9"
      items={[card.has_account && messageItem, ...stageItems]}
    />
  );
}
