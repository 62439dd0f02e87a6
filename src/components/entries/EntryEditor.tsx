import type { ReactElement } from 'react';
import type { LocalEntry } from '@/lib/queue/record';
import { ExpenseForm } from './ExpenseForm';
import type { NewEntry, EntryFormProps } from './form-props';
import { TimeForm } from './TimeForm';

interface Props extends Omit<EntryFormProps, 'entry' | 'date'> {
  target: NewEntry | LocalEntry;
}

export function EntryEditor({ target, ...formProps }: Props): ReactElement {
  if ('hours' in target) return <TimeForm {...formProps} entry={target} date={target.work_date} />;
  if ('amount' in target) return <ExpenseForm {...formProps} entry={target} date={target.spent_on} />;
  const Form = target.kind === 'time' ? TimeForm : ExpenseForm;
  return <Form {...formProps} date={target.date} />;
}
