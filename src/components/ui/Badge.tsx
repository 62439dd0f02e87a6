import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Text } from './Text';

export function withUnread(label: string, count = 0): string {
  return count > 0 ? `${label}, ${count} unread` : label;
}

export function Badge({ count = 0, className }: { count?: number; className?: string }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View
      className={cn(
        'min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-pink px-1',
        className,
      )}
    >
      <Text variant="caption" className="font-heading text-page" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
