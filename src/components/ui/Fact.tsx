import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { InkTone } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: InkTone;
  children: ReactNode;
}

export function Fact({ icon, tone = 'muted', children }: Props): ReactElement {
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="pt-[3px]">
        <Icon icon={icon} size={14} tone={tone} />
      </View>
      <Text variant="small" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
