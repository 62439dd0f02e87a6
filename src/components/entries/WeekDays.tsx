import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate, formatHours } from '@/lib/format';
import { today } from '@/lib/today';
import type { Day } from '@/lib/week';
import { EntryRow } from './EntryRow';
import type { SheetTarget } from './OwnEntrySheet';
import { SyncPill } from './SyncPill';

interface Props {
  days: Day[];
  onOpen: (target: SheetTarget) => void;
}

export function WeekDays({ days, onOpen }: Props): ReactElement {
  return (
    <Card className="gap-0 px-2 py-0">
      {days.map(({ date, hours, items, isLoggable }, index) => (
        <View
          key={date}
          role="group"
          aria-label={formatDate(date, 'full')}
          className={cn('py-0.5', index > 0 && 'border-t border-line', items.length > 0 && 'pb-1.5')}
        >
          <View className="min-h-11 flex-row items-center gap-2 pl-2 md:min-h-10">
            <Text variant="label" tone={isLoggable ? 'ink' : 'muted'}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text variant="label" tone="accent" className="flex-1">
              {date === today() && 'Today'}
            </Text>
            {hours && <Text variant="label">{formatHours(hours)}</Text>}
            {isLoggable && (
              <IconButton
                label={`Log ${formatDate(date, 'weekday')}`}
                icon={Plus}
                tone="accent"
                onPress={() => onOpen({ kind: 'time', date })}
              />
            )}
          </View>
          {items.map((item) => (
            <EntryRow
              key={item.entry.client_id}
              entry={item.entry}
              hideDate
              trailing={<SyncPill items={[item]} status={item.entry.status} />}
              onPress={() => onOpen(item)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
