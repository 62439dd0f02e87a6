import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tints, type Tone } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Pill({ label, tone = 'neutral', icon, className }: Props): ReactElement {
  const { surface, ink } = tints[tone];
  // The outer row keeps the pill from stretching, whichever way its parent runs.
  return (
    <View className={cn('max-w-full flex-row items-center', className)}>
      <View
        className={cn('shrink flex-row items-center gap-1 rounded-[20px] border px-2.5 py-[3px]', surface)}
      >
        {icon && <Icon icon={icon} size={12} tone={ink} />}
        <Text variant="caption" tone={ink} numberOfLines={1} className="shrink font-heading">
          {label}
        </Text>
      </View>
    </View>
  );
}
