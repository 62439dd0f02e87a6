import { type Entry, entryRoutes, type HistoryStep } from '@shoal/core/contract/entries';
import type { EntryField, EntryAction, ExpenseCategory, FieldChange } from '@shoal/core/rules/entries';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePages } from '@/hooks/reads';
import { formatDate, formatHours, formatInstant } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import { categories } from './categories';
import type { EntrySummary } from './EntryRow';

const ACTION_STYLES: Record<EntryAction, { label: string; icon: LucideIcon; tone: Tone }> = {
  created: { label: 'Created', icon: Plus, tone: 'neutral' },
  changed: { label: 'Changed', icon: PenLine, tone: 'neutral' },
  submitted: { label: 'Submitted', icon: Send, tone: 'info' },
  recalled: { label: 'Recalled', icon: Undo, tone: 'neutral' },
  approved: { label: 'Approved', icon: Check, tone: 'good' },
  rejected: { label: 'Rejected', icon: X, tone: 'bad' },
  undone: { label: 'Approval undone', icon: Undo, tone: 'warn' },
};

const FIELD_FORMATS: Record<EntryField, { label: string; format?: (value: string) => string }> = {
  work_date: { label: 'Date', format: formatDate },
  spent_on: { label: 'Date', format: formatDate },
  hours: { label: 'Hours', format: formatHours },
  amount: { label: 'Amount' },
  currency: { label: 'Currency' },
  category: { label: 'Category', format: (value) => categories[value as ExpenseCategory].label },
  receipt_url: { label: 'Receipt' },
  note: { label: 'Note' },
};

function formatChange({ field, from, to }: FieldChange): string {
  const { label, format = String } = FIELD_FORMATS[field];
  return from && to ? `${label} from ${format(from)} to ${format(to)}` : label;
}

function HistoryRow({ step }: { step: HistoryStep }): ReactElement {
  const { label, ...tile } = ACTION_STYLES[step.action];
  const detail = step.detail ?? step.changes.map(formatChange).join(' · ');
  return (
    <View className="flex-row gap-3 py-1">
      <IconTile {...tile} size={32} />
      <View className="flex-1">
        <Text variant="label" tone="ink">{`${label} by ${step.actor_name}`}</Text>
        {!!detail && (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        )}
        <Text variant="caption">{formatInstant(step.at)}</Text>
      </View>
    </View>
  );
}

interface Props {
  entry: EntrySummary & Pick<Entry, 'id'>;
  /** Renders a button, and fetches the history only after it is pressed. */
  isCollapsed?: boolean;
}

export function EntryHistory({ entry, isCollapsed }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(!isCollapsed);
  const route = 'hours' in entry ? entryRoutes.timeHistory : entryRoutes.expenseHistory;
  const history = usePages(route, { id: entry.id }, { enabled: isExpanded });
  if (!isExpanded) {
    return (
      <Button
        variant="ghost"
        small
        label="Show history"
        icon={ScrollText}
        onPress={() => setIsExpanded(true)}
        className="-ml-3 self-start"
      />
    );
  }
  return (
    <Section title="History">
      <Loadable query={history}>
        {(steps) => steps.map((step, index) => <HistoryRow key={index} step={step} />)}
      </Loadable>
      <NextPageButton label="Show earlier" query={history} />
    </Section>
  );
}
