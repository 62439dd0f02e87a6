import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { tints, type Tone } from '@/lib/theme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: Props): ReactElement {
  const { surface, ink } = tints[tone];
  return (
    <View
      className={cn('items-center justify-center border', surface)}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} tone={ink} />
    </View>
  );
}
