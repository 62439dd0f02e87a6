import { type Stage, STAGES } from '@shoal/core/rules/stages';
import { memo, type ReactElement, use, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { useFilters } from '@/hooks/filters';
import { cn } from '@/lib/cn';
import { formatCount } from '@/lib/format';
import { tints } from '@/lib/theme';
import { StageCountsContext } from './board-context';
import { CardList } from './CardList';
import { createRegionRef, useDrag } from './drag';
import { STAGE_LOOKS } from './stages';

interface TabProps {
  stage: Stage;
  selected: boolean;
  onPress: () => void;
}

function StageTab({ stage, selected, onPress }: TabProps): ReactElement {
  const { label, icon, tone } = STAGE_LOOKS[stage];
  const cardCount = formatCount(use(StageCountsContext)?.[stage] ?? 0);
  const canDrop = useDrag(({ draggedCards }) => draggedCards.length > 0) && !selected;
  const isDropTarget = useDrag(({ hoveredStage }) => hoveredStage === stage) && canDrop;
  return (
    <View ref={createRegionRef(stage)} collapsable={false} className="w-1/3 p-[3px] sm:w-1/6">
      <Tap
        role="tab"
        aria-selected={selected}
        onPress={onPress}
        className={cn(
          'rounded-xl border px-1.5 py-1 min-[360px]:px-2.5',
          selected ? 'border-accent bg-accent/15' : 'border-line bg-card',
          canDrop && 'border-dashed border-muted',
          isDropTarget && 'border-accent bg-accent/30',
        )}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="subheading" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
            {cardCount}
          </Text>
          <Icon icon={icon} size={14} tone={tints[tone].ink} />
        </View>
        <Text variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} tone="soft" numberOfLines={1}>
          {label}
        </Text>
      </Tap>
    </View>
  );
}

/** The narrow layout: one stage at a time, under tabs that are also the drop targets. */
export const StageTabs = memo(function StageTabs({ showTabs }: { showTabs: boolean }): ReactElement {
  const stageCounts = use(StageCountsContext);
  const [filters, setFilters] = useFilters('stage');
  const [initialStage] = useState(STAGES.find((stage) => stageCounts?.[stage]) ?? 'sourced');
  const activeStage = STAGES.find((stage) => stage === filters.stage) ?? initialStage;
  return (
    <View className="flex-1">
      {showTabs && (
        <View role="tablist" aria-label="Stages" className="-m-[3px] flex-row flex-wrap">
          {STAGES.map((stage) => (
            <StageTab
              key={stage}
              stage={stage}
              selected={stage === activeStage}
              onPress={() => setFilters({ stage })}
            />
          ))}
        </View>
      )}
      <CardList
        key={activeStage}
        stage={activeStage}
        heading={
          <Text variant="overline" level={2} className="flex-1">
            {STAGE_LOOKS[activeStage].label}
          </Text>
        }
      />
    </View>
  );
});
