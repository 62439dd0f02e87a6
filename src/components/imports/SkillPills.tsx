import type { ImportedPerson } from '@shoal/core/contract/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';

export function SkillPills({ skills }: Pick<ImportedPerson, 'skills'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1">
      {skills.map(({ name, level }) => (
        <Pill key={name} tone="accent" label={`${name} · ${level}`} />
      ))}
    </View>
  );
}
