import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInk } from '@/hooks/ui/accent';
import type { InkTone } from '@/lib/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: InkTone;
}

export function Icon({ icon: Glyph, size = 18, tone = 'muted' }: Props): ReactElement {
  const color = useInk(tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  );
}
