import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SideContext } from '@/hooks/ui/accent';
import { accents, type Side } from '@/lib/theme';

function channels(hex: string): string {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
}

interface Props {
  side: Side;
  className?: string;
  children: ReactNode;
}

export function AccentProvider({ side, className, children }: Props): ReactElement {
  const { fill, text, on } = accents[side];
  const style = vars({
    '--accent': channels(fill),
    '--accent-text': channels(text),
    '--accent-on': channels(on),
  });
  return (
    <SideContext value={side}>
      <View className={className} style={style}>
        {children}
      </View>
    </SideContext>
  );
}
