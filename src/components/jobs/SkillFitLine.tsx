import type { SkillFit } from '@shoal/core/rules/fit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LEVELS } from '@/components/profiles/labels';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { cn } from '@/lib/cn';

interface Props {
  skill: SkillFit;
  met: boolean;
  description: string;
}

/** Bars up to the talent's level are filled; the remaining bars up to `min_level` are outlined. */
export function SkillFitLine({ skill, met, description }: Props): ReactElement {
  const effectiveLevel = Math.max(skill.level ?? 0, skill.certified ? skill.min_level : 0);

  function getBarClassName(level: number): string {
    if (level <= effectiveLevel) return met ? 'bg-good' : 'bg-warn';
    return level <= skill.min_level ? 'border border-warn' : 'bg-raised';
  }

  return (
    <WrappingRow
      role="listitem"
      className="justify-end"
      leading={
        <View aria-hidden className="w-9 flex-row items-end justify-between">
          {LEVELS.map((level) => (
            <View
              key={level}
              className={cn('w-[5px] rounded-sm', getBarClassName(level))}
              style={{ height: 6 + level * 3 }}
            />
          ))}
        </View>
      }
      trailing={<Pill label={met ? 'Matched' : 'Missing'} tone={met ? 'good' : 'warn'} />}
    >
      <Text variant="label" tone="ink">
        {skill.name}
      </Text>
      <Text variant="small">{description}</Text>
    </WrappingRow>
  );
}
