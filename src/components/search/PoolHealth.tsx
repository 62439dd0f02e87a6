import { searchRoutes, type SkillSupply } from '@shoal/core/contract/search';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { serializeSkills } from '@/hooks/search';
import { useAccent } from '@/hooks/ui/accent';
import { formatCount, plural } from '@/lib/format';
import { colors } from '@/lib/theme';

const MIN_BAR_PERCENT = 2;

function Bar({ label, fraction, color }: { label: string; fraction: number; color: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="small" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} className="w-28">
        {label}
      </Text>
      <View aria-hidden className="flex-1">
        <Svg width="100%" height={8}>
          <Rect width="100%" height={8} rx={4} fill={colors.line} />
          {fraction > 0 && (
            <Rect width={`${Math.max(fraction * 100, MIN_BAR_PERCENT)}%`} height={8} rx={4} fill={color} />
          )}
        </Svg>
      </View>
    </View>
  );
}

function SkillSupplyRow({ skill, maxCount }: { skill: SkillSupply; maxCount: number }): ReactElement {
  const { name, min_level, openings, available } = skill;
  return (
    <Tap
      href={{ pathname: '/talent', params: { skills: serializeSkills([skill]) } }}
      className="gap-1 rounded-xl p-3 hover:bg-white/5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">{`${name}, level ${min_level}`}</Text>
        {available < openings ? (
          <Pill tone="bad" label={`${formatCount(openings - available)} short`} />
        ) : (
          <Pill tone="good" label="Covered" />
        )}
      </View>
      <Bar label={plural(openings, 'opening')} fraction={openings / maxCount} color={colors.muted} />
      <Bar
        label={`${formatCount(available)} available`}
        fraction={available / maxCount}
        color={useAccent().fill}
      />
    </Tap>
  );
}

/** All bars share one scale, so that their lengths compare across `skills`. */
export function SkillSupplyChart({ skills }: { skills: SkillSupply[] }): ReactElement {
  const maxCount = Math.max(...skills.flatMap(({ openings, available }) => [openings, available]));
  return (
    <Card className="gap-0 p-1">
      {skills.map((skill) => (
        <SkillSupplyRow key={`${skill.name} ${skill.min_level}`} skill={skill} maxCount={maxCount} />
      ))}
    </Card>
  );
}

const emptyState = (
  <EmptyState
    icon={HeartPulse}
    title="No skills are needed yet"
    message="Publish a job, and see here whether your pools have enough people for it."
    action={{ label: 'Write a job', href: '/edit-job' }}
  />
);

export function PoolHealth(): ReactElement {
  const health = useRead(searchRoutes.poolHealth, {});
  return (
    <Screen title="Pool health" subtitle="Openings, and who is free today" back="/talent">
      <Loadable query={health}>
        {({ skills, needed }) =>
          needed === 0 ? (
            emptyState
          ) : (
            <>
              <SkillSupplyChart skills={skills} />
              {needed > skills.length && (
                <Text variant="small">{`These are the ${skills.length} scarcest of ${formatCount(needed)} skills that your open jobs need.`}</Text>
              )}
            </>
          )
        }
      </Loadable>
    </Screen>
  );
}
