import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate, plural } from '@/lib/format';

const MAX_DOTS = 3;

interface Props {
  day: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ day, eventCount, isToday, isSelected, onPress }: Props): ReactElement {
  const hasEvents = eventCount > 0;
  const textTone = hasEvents ? 'ink' : 'muted';
  return (
    <Tap
      role="checkbox"
      aria-checked={isSelected}
      aria-current={isToday}
      aria-label={`${formatDate(day, 'full')}${hasEvents ? `, ${plural(eventCount, 'event')}` : ''}`}
      onPress={onPress}
      className={cn(
        'min-h-11 flex-1 items-center justify-center rounded-xl border',
        isToday ? 'border-accent' : 'border-transparent',
        isSelected ? 'bg-accent' : 'hover:bg-white/10',
      )}
    >
      <Text
        variant={hasEvents ? 'strong' : 'body'}
        tone={isSelected ? 'onAccent' : textTone}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {Number(day.slice(8))}
      </Text>
      <View className="h-1.5 flex-row gap-0.5">
        {Array.from({ length: Math.min(eventCount, MAX_DOTS) }, (_, index) => (
          <View
            key={index}
            className={cn('h-[5px] w-[5px] rounded-full', isSelected ? 'bg-accent-on' : 'bg-accent-text')}
          />
        ))}
      </View>
    </Tap>
  );
}
