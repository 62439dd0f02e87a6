import { typedTime } from '@shoal/core/contract/entries';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import type { LocalTimeEntry } from '@/lib/queue/record';
import { EntryFormSheet } from './EntryFormSheet';
import { type EntryFormProps, getDateBounds, NOTE_FIELD_PROPS } from './form-props';

// "7:30" needs a colon, which the numeric keypads lack. On Android, `visible-password` has a number row.
const HOURS_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const);

export function TimeForm(props: EntryFormProps<LocalTimeEntry>): ReactElement {
  const { assignment, date, entry, saver, onClose } = props;
  const { control, formState, submit } = useCheckedForm(typedTime, {
    work_date: date,
    hours: entry ? String(Number(entry.hours)) : '',
    note: entry?.note ?? '',
  });
  const saveEntry = submit(({ note = '', ...values }) => saver.saveEntry({ ...values, note }).then(onClose));

  return (
    <EntryFormSheet {...props} noun="hours" dirty={formState.isDirty} onSave={saveEntry}>
      <TextField
        control={control}
        name="hours"
        label="Hours"
        hint="Like 7.5 or 7:30"
        icon={Clock}
        keyboardType={HOURS_KEYBOARD_TYPE}
        autoComplete="off"
        autoFocus={!entry}
      />
      <DateField control={control} name="work_date" label="Date" {...getDateBounds(assignment)} />
      <TextField control={control} name="note" {...NOTE_FIELD_PROPS} />
    </EntryFormSheet>
  );
}
