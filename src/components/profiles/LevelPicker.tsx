import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { levelName, LEVELS } from './labels';

interface Props {
  skill: string;
  value: number;
  onChange: (level: number) => void;
  disabled?: boolean;
}

export function LevelPicker({ skill, value, onChange, disabled }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={`Level of ${skill}`} className="shrink grow flex-row">
      {LEVELS.map((level) => (
        <Tap
          key={level}
          role="radio"
          aria-label={`${level}, ${levelName(level)}`}
          aria-checked={level === value}
          disabled={disabled}
          onPress={() => onChange(level)}
          className="min-h-11 w-9 grow rounded-lg px-0.5 py-1.5 md:min-h-10 md:w-8"
        >
          <View
            className={cn(
              'grow items-center justify-center rounded-lg bg-raised',
              level < value && 'bg-accent/20',
              level === value && 'bg-accent',
            )}
          >
            <Text variant="label" tone={level === value ? 'onAccent' : 'soft'}>
              {level}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}
