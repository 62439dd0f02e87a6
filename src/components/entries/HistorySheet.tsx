import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EntryHistory } from './EntryHistory';
import { EntryRow, type EntryRowData } from './EntryRow';
import { type Receipt, ReceiptPreview } from './ReceiptPreview';

interface Props {
  /** Null closes the sheet. `id` is null for an unsynced entry, which has no history. */
  entry: (EntryRowData & { id: string | null; receipt_url?: Receipt | null }) | null;
  onClose: () => void;
}

/** A read-only view of an entry, with its receipt and history. */
export function HistorySheet({ entry, onClose }: Props): ReactElement | null {
  if (!entry) return null;
  const { id, note, receipt_url } = entry;
  return (
    <Sheet open title={'hours' in entry ? 'Hours' : 'Expense'} onClose={onClose}>
      <Card className="bg-field p-2">
        <EntryRow entry={{ ...entry, note: '' }} />
      </Card>
      {!!note && (
        <Section title="Note" className="gap-0">
          <Text>{note}</Text>
        </Section>
      )}
      {!!receipt_url && (
        <Section title="Receipt">
          <ReceiptPreview receipt={receipt_url} />
        </Section>
      )}
      {id ? (
        <EntryHistory entry={{ ...entry, id }} />
      ) : (
        <Text variant="small">This entry is still on your device.</Text>
      )}
    </Sheet>
  );
}
