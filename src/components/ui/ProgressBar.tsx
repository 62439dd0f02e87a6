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
  const reached = Math.max(0, Math.min(value, max));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={reached}
      className={cn('h-1.5 overflow-hidden rounded-full bg-raised', className)}
    >
      <View
        className={cn('h-full rounded-full', tints[tone].solid)}
        style={{ width: `${max > 0 ? (reached / max) * 100 : 0}%` }}
      />
    </View>
  );
}
