import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate } from '@/lib/format';

/** A leaf of a calendar. It is hidden from screen readers, because the text beside it gives the date. */
export function DateTile({ day, faded }: { day: string; faded: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={cn(
        'min-h-14 min-w-14 items-center justify-center self-start rounded-xl px-1 pt-1',
        faded ? 'bg-white/5' : 'bg-accent/15',
      )}
    >
      <Text variant="overline" tone={faded ? 'muted' : 'accent'}>
        {formatDate(day, { month: 'short' })}
      </Text>
      <Text variant="figure" tone={faded ? 'muted' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}
