import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { confirm } from '@/stores/confirm';
import { EntryHistory } from './EntryHistory';
import type { EntryFormProps } from './form-props';

interface Props extends EntryFormProps {
  noun: 'hours' | 'expense';
  dirty: boolean;
  onSave: () => Promise<void>;
  children: ReactNode;
}

/** The sheet, error banner, footer and history shared by `TimeForm` and `ExpenseForm`. */
export function EntryFormSheet({
  noun,
  entry,
  syncError,
  saver,
  dirty,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const errorMessage =
    syncError ?? (entry?.status === 'rejected' ? `Rejected: ${entry.reject_reason}` : null);

  async function deleteEntry(): Promise<void> {
    const question = { title: 'Delete this entry?', message: 'It cannot be brought back.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete entry', destructive: true }))) return;
    await saver.deleteEntry?.();
    onClose();
  }

  return (
    <Sheet
      open
      title={`${entry ? 'Edit' : 'Add'} ${noun}`}
      dirty={dirty}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {saver.deleteEntry && (
            <Button variant="danger" label="Delete" icon={Trash} onPress={deleteEntry} className="grow" />
          )}
          <Button label="Save" onPress={onSave} className="grow-[20]" />
        </View>
      }
    >
      {!!errorMessage && <Banner tone="bad" message={errorMessage} />}
      {children}
      {!!entry?.id && <EntryHistory entry={{ ...entry, id: entry.id }} isCollapsed />}
    </Sheet>
  );
}
