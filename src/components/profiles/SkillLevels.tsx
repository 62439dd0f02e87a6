import type { Profile } from '@shoal/core/contract/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { cn } from '@/lib/cn';
import { levelName, LEVELS } from './labels';

interface Props extends Pick<Profile, 'skills'> {
  /** Shown while `skills` is empty. */
  emptyAction?: Action;
}

export function SkillLevels({ skills, emptyAction }: Props): ReactElement {
  return (
    <Section title="Skills" action={skills.length === 0 ? emptyAction : undefined}>
      <Card className="gap-3">
        {skills.length === 0 && <Text tone="muted">No skills listed yet.</Text>}
        {skills.map(({ name, level }) => (
          <WrappingRow
            key={name}
            trailing={
              <View className="flex-row items-center gap-3">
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
            }
          >
            <Text variant="strong">{name}</Text>
          </WrappingRow>
        ))}
      </Card>
    </Section>
  );
}
