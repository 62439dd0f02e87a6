import { jobRoutes, type SkillGap } from '@shoal/core/contract/jobs';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Filters } from '@/hooks/filters';
import { useRead } from '@/hooks/reads';
import { useLayout } from '@/hooks/ui/layout';

type GapFilter = Filters<'gap_skill' | 'gap_level'>;

export function buildGapFilter({ name, min_level }: SkillGap): GapFilter {
  return { gap_skill: name, gap_level: String(min_level) };
}

function formatGapLabel({ gap_skill, gap_level }: GapFilter): string {
  return [gap_skill, gap_level].join(' ').trim();
}

/** Filters the list to jobs whose only unmet requirement is `gap_skill`, at `gap_level` or lower. */
export function SkillGapChips({
  value,
  onChange,
}: {
  value: GapFilter;
  onChange: (filter: GapFilter) => void;
}): ReactElement | null {
  const gaps = useRead(jobRoutes.skillGaps, { limit: 10 }).data?.items ?? [];
  const { isPhone } = useLayout();
  const selectedLabel = formatGapLabel(value);
  if (gaps.length === 0 && !selectedLabel) return null;
  const unselectedGaps = gaps.map(buildGapFilter).filter((gap) => formatGapLabel(gap) !== selectedLabel);
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={!isPhone}
        contentContainerClassName="items-center gap-2"
      >
        <Text variant="overline">One skill away</Text>
        {!!selectedLabel && (
          <Chip selected label={selectedLabel} onRemove={() => onChange({ gap_skill: '', gap_level: '' })} />
        )}
        {unselectedGaps.map((gap) => (
          <Chip key={formatGapLabel(gap)} label={formatGapLabel(gap)} onPress={() => onChange(gap)} />
        ))}
      </ScrollView>
      {!!selectedLabel && (
        <Banner
          tone="accent"
          icon={TrendingUp}
          message="This is the only skill that you lack for these jobs."
          action={{ label: 'Edit my skills', href: '/edit-profile' }}
        />
      )}
    </>
  );
}
