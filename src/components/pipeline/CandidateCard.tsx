import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import { replaceEqualDeep } from '@tanstack/react-query';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/layout';
import { cn } from '@/lib/cn';
import { formatRelative } from '@/lib/format';
import { useCardActions } from './board-context';
import { CandidateSummary } from './CandidateSummary';
import { createDragGesture, endDrag, useDrag } from './drag';
import { CardMenu } from './MoveMenu';

const DRAG_THRESHOLD_PX = 8;

interface Props {
  card: PipelineEntry;
  /** The whole selection if it includes `card`, otherwise undefined. */
  selectedCards?: PipelineEntry[];
}

/** Compares by value: React Query shares list items by index, so a card whose index changes is a new object. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const CandidateCard = memo(function CandidateCard({ card, selectedCards }: Props): ReactElement {
  const { isWide } = useLayout();
  const { openCard, moveCards, selectCard } = useCardActions();
  const isHired = card.stage === 'hired';
  const isSelected = selectedCards !== undefined;
  const cardsToDrag = [card, ...(selectedCards ?? []).filter(({ id }) => id !== card.id)];
  const gesture = createDragGesture(cardsToDrag, (stage) => moveCards(cardsToDrag, stage)).enabled(!isHired);
  const isDragged = useDrag(({ draggedCards }) => draggedCards[0]?.id === card.id);
  // A refetch can unmount the card during a drag, in which case the gesture's `onEnd` never runs.
  useEffect(() => (isDragged ? endDrag : undefined), [isDragged]);

  const cardClassName = cn(
    'rounded-xl border bg-field',
    isSelected ? 'border-accent' : 'border-line',
    isDragged && 'opacity-40',
  );
  const summary = <CandidateSummary card={card} onPress={isDragged ? undefined : () => openCard(card)} />;
  const checkbox = !isHired && (
    <Checkbox
      hideLabel
      label={`Select ${card.talent_name}`}
      value={isSelected}
      onChange={(isChecked) => selectCard(card, isChecked)}
    />
  );

  // Columns scroll vertically, so a horizontal pan starts a drag. A single list needs a drag handle.
  if (isWide) {
    return (
      <GestureDetector
        gesture={gesture.activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])}
        touchAction="pan-y"
      >
        <View collapsable={false} className={cardClassName}>
          {summary}
          <View className={cn('-mt-2 flex-row items-center', isHired && 'pl-2.5')}>
            {checkbox}
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {formatRelative(card.updated_at)}
            </Text>
            <CardMenu card={card} />
          </View>
        </View>
      </GestureDetector>
    );
  }
  return (
    <View className={cn('flex-row items-center', cardClassName)}>
      {!isHired && (
        <GestureDetector gesture={gesture.minDistance(1)}>
          <View
            collapsable={false}
            testID="drag-handle"
            className="z-10 -mr-2.5 w-11 items-center justify-center self-stretch web:cursor-grab"
          >
            <Icon icon={GripVertical} />
          </View>
        </GestureDetector>
      )}
      <View className="flex-1">{summary}</View>
      <CardMenu card={card} />
      {checkbox}
    </View>
  );
}, arePropsEqual);
