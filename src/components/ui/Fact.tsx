import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/hooks/ui/font-scale';
import type { InkTone } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: InkTone;
  children: ReactNode;
}

const LINE_HEIGHT = 20;

export function Fact({ icon, tone = 'muted', children }: Props): ReactElement {
  const fontScale = useFontScale();
  return (
    <View className="max-w-full flex-row gap-1.5">
      <View className="justify-center" style={{ height: LINE_HEIGHT * fontScale }}>
        <Icon icon={icon} size={14} tone={tone} />
      </View>
      <Text variant="small" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
