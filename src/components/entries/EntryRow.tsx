import type { Expense, TimeEntry } from '@shoal/core/contract/entries';
import { dateOf } from '@shoal/core/rules/entries';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate, formatHours, formatMoney } from '@/lib/format';
import { categories } from './categories';
import { EntryStatusPill } from './EntryStatusPill';

export type EntrySummary =
  Pick<TimeEntry, 'work_date' | 'hours'> | Pick<Expense, 'spent_on' | 'amount' | 'currency' | 'category'>;

/** "7.5 h", or "€18.40 · Meals". */
export function formatEntryTitle(entry: EntrySummary): string {
  return 'hours' in entry
    ? formatHours(entry.hours)
    : `${formatMoney(entry.amount, entry.currency)} · ${categories[entry.category].label}`;
}

export type EntryRowData = EntrySummary &
  Pick<TimeEntry, 'note' | 'status' | 'reject_reason' | 'entered_by_name'>;

function EntryIcon({ entry }: { entry: EntrySummary }): ReactElement {
  if ('hours' in entry) return <IconTile icon={Clock} size={36} />;
  return <IconTile icon={categories[entry.category].icon} tone="coral" size={36} />;
}

interface Props {
  entry: EntryRowData;
  /** For a row under a heading that gives its day. */
  hideDate?: boolean;
  hideIcon?: boolean;
  /** In place of the status. */
  trailing?: ReactNode;
  actions?: ReactNode;
  onPress?: () => void;
}

export function EntryRow({
  entry,
  hideDate,
  hideIcon,
  trailing = <EntryStatusPill status={entry.status} />,
  ...row
}: Props): ReactElement {
  const details = [
    !hideDate && formatDate(dateOf(entry), 'weekday'),
    entry.entered_by_name && `Entered by ${entry.entered_by_name}`,
    entry.note,
  ];
  return (
    <View>
      <Row
        title={formatEntryTitle(entry)}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={!hideIcon && <EntryIcon entry={entry} />}
        trailing={trailing}
        {...row}
      />
      {entry.status === 'rejected' && (
        <Text variant="small" tone="bad" className={cn('px-2 pb-2', !hideIcon && 'pl-14')}>
          {entry.reject_reason}
        </Text>
      )}
    </View>
  );
}
