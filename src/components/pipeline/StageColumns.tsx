import { type Stage, STAGES } from '@shoal/core/rules/stages';
import { memo, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { tints } from '@/lib/theme';
import { StageCountsContext } from './board-context';
import { CardList } from './CardList';
import { createRegionRef, useDrag } from './drag';
import { STAGE_LOOKS } from './stages';

function DropColumn({ stage, children }: { stage: Stage; children: ReactNode }): ReactElement {
  const isDropTarget = useDrag(
    ({ hoveredStage, draggedCards }) => hoveredStage === stage && draggedCards[0]?.stage !== stage,
  );
  return (
    <View
      ref={createRegionRef(stage)}
      collapsable={false}
      role="region"
      aria-label={STAGE_LOOKS[stage].label}
      className="flex-1 px-1"
    >
      <View
        className={cn(
          'flex-1 overflow-hidden rounded-2xl border px-1.5',
          isDropTarget ? 'border-accent bg-accent/10' : 'border-line bg-card',
        )}
      >
        {children}
      </View>
    </View>
  );
}

function ColumnTitle({ stage }: { stage: Stage }): ReactElement {
  const stageCounts = use(StageCountsContext);
  const { label, tone } = STAGE_LOOKS[stage];
  return (
    <>
      <View className={cn('h-2 w-2 rounded-full', tints[tone].solid)} />
      <Text
        variant="label"
        tone="ink"
        level={2}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="flex-1 font-heading"
      >
        {label} <Text variant="small">{formatCount(stageCounts?.[stage] ?? 0)}</Text>
      </Text>
    </>
  );
}

export const StageColumns = memo(function StageColumns(): ReactElement {
  return (
    <View className="-mx-1 flex-1 flex-row pb-4">
      {STAGES.map((stage) => (
        <DropColumn key={stage} stage={stage}>
          <CardList stage={stage} heading={<ColumnTitle stage={stage} />} />
        </DropColumn>
      ))}
    </View>
  );
});
