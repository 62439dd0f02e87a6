import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tints, type Tone } from '@/lib/theme';

interface Props {
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({ label, value, max = 100, tone = 'accent', className }: Props): ReactElement {
  const percent = max > 0 ? (100 * Math.max(0, Math.min(value, max))) / max : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // The native prop is an integer, and its conversion throws on a fraction.
      aria-valuenow={Math.round(percent)}
      className={cn('h-1.5 overflow-hidden rounded-full bg-raised', className)}
    >
      <View className={cn('h-full rounded-full', tints[tone].solid)} style={{ width: `${percent}%` }} />
    </View>
  );
}
