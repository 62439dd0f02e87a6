import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate, formatHours, formatWeekday } from '@/lib/format';
import { today } from '@/lib/today';
import type { Day } from '@/lib/week';
import { EntryRow } from './EntryRow';
import type { SheetTarget } from './OwnEntrySheet';
import { SyncPill } from './SyncPill';

interface Props {
  days: Day[];
  onOpen: (target: SheetTarget) => void;
}

function DayLabel({ day: { date, isLoggable } }: { day: Day }): ReactElement {
  const isToday = date === today();
  return (
    <View
      className={cn(
        'my-1.5 min-h-11 min-w-11 items-center justify-center rounded-xl',
        isToday && 'bg-accent/15',
      )}
    >
      <Text variant="caption" tone={isToday ? 'accent' : 'muted'}>
        {isToday ? 'Today' : formatWeekday(date)}
      </Text>
      <Text variant="label" tone={isLoggable ? 'ink' : 'muted'}>
        {formatDate(date, { day: 'numeric' })}
      </Text>
    </View>
  );
}

function DayEntries({
  day: { hours, items, isLoggable },
  onOpen,
}: { day: Day } & Pick<Props, 'onOpen'>): ReactElement {
  const timeEntryCount = items.filter(({ entry }) => 'hours' in entry).length;
  return (
    <View className="flex-1 justify-center self-stretch">
      {items.length === 0 && isLoggable && (
        <Text variant="small" className="px-2">
          No hours
        </Text>
      )}
      {items.map((item) => (
        <EntryRow
          key={item.entry.client_id}
          entry={item.entry}
          hideDate
          hideIcon
          trailing={<SyncPill items={[item]} status={item.entry.status} />}
          onPress={() => onOpen(item)}
        />
      ))}
      {hours && timeEntryCount > 1 && (
        <Text variant="label" tone="soft" className="px-2 pb-2">
          {`${formatHours(hours)} in total`}
        </Text>
      )}
    </View>
  );
}

export function WeekDays({ days, onOpen }: Props): ReactElement {
  return (
    <Card className="gap-0 px-1.5 py-0">
      {days.map((day, index) => (
        <View
          key={day.date}
          role="group"
          aria-label={formatDate(day.date, 'full')}
          className={cn('flex-row items-start py-0.5', index > 0 && 'border-t border-line')}
        >
          <DayLabel day={day} />
          <DayEntries day={day} onOpen={onOpen} />
          {day.isLoggable && (
            <IconButton
              label={`Add hours on ${formatDate(day.date, 'weekday')}`}
              icon={Plus}
              tone="accent"
              onPress={() => onOpen({ kind: 'time', date: day.date })}
              className="my-1.5 md:my-2"
            />
          )}
        </View>
      ))}
    </Card>
  );
}
