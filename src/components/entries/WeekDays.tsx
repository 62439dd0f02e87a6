import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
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

interface DayProps extends Pick<Props, 'onOpen'> {
  day: Day;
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

function DayEntries({ day: { hours, items }, onOpen }: DayProps): ReactElement {
  const timeEntryCount = items.filter(({ entry }) => 'hours' in entry).length;
  return (
    <View className="flex-1 justify-center self-stretch">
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

function DayContent({ day, onOpen }: DayProps): ReactElement {
  const addLabel = `Add hours on ${formatDate(day.date, 'weekday')}`;
  const openTimeForm = (): void => onOpen({ kind: 'time', date: day.date });

  if (day.isLoggable && day.items.length === 0) {
    return (
      <Tap
        aria-label={`No hours. ${addLabel}`}
        onPress={openTimeForm}
        className="flex-1 flex-row items-center justify-between self-stretch rounded-xl pl-2 pr-3 hover:bg-white/5 md:pr-2.5"
      >
        <Text variant="small">No hours</Text>
        <Icon icon={Plus} size={20} tone="accent" />
      </Tap>
    );
  }
  return (
    <>
      <DayEntries day={day} onOpen={onOpen} />
      {day.isLoggable && (
        <IconButton
          label={addLabel}
          icon={Plus}
          tone="accent"
          onPress={openTimeForm}
          className="my-1.5 md:my-2"
        />
      )}
    </>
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
          <DayContent day={day} onOpen={onOpen} />
        </View>
      ))}
    </Card>
  );
}
