import type { Profile } from '@shoal/core/contract/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { levelName, LEVELS } from './labels';

export function SkillLevels({ skills }: Pick<Profile, 'skills'>): ReactElement {
  return (
    <Section title="Skills">
      <Card className="gap-3">
        {skills.length === 0 && <Text tone="muted">No skills listed yet.</Text>}
        {skills.map(({ name, level }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Text variant="strong" className="flex-1">
              {name}
            </Text>
            <Text variant="small">{levelName(level)}</Text>
            <View
              accessible
              role="img"
              aria-label={`Level ${level} of ${LEVELS.length}`}
              className="flex-row gap-1"
            >
              {LEVELS.map((step) => (
                <View
                  key={step}
                  className={cn('h-1.5 w-3.5 rounded-full', step <= level ? 'bg-accent' : 'bg-raised')}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
