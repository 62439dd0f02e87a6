import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tints, type Tone } from '@/lib/theme';
import { Text } from './Text';

const tones: Tone[] = ['accent', 'coral', 'info', 'good', 'warn'];

export function initials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** The same name always gets the same colour. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return tones[sum % tones.length] ?? 'accent';
}

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = toneOf(name) }: Props): ReactElement {
  const { surface, ink } = tints[tone];
  const fontSize = Math.max(12, Math.round(size * 0.38));
  return (
    <View
      aria-hidden
      className={cn('items-center justify-center rounded-full border', surface)}
      style={{ width: size, height: size }}
    >
      <Text
        variant="subheading"
        tone={ink}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
