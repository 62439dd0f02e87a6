import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { Form } from '@/hooks/form';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: Form<Values, Output>;
  submitLabel: string;
  destructive?: boolean;
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that closes once `onSubmit` resolves, and asks before discarding unsaved input. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  destructive,
  onSubmit,
  ...sheet
}: Props<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = form.submit((values) => onSubmit(values).then(sheet.onClose));
  return (
    <Sheet
      {...sheet}
      open
      dirty={isDirty}
      footer={
        <Button variant={destructive ? 'danger' : 'primary'} label={submitLabel} onPress={submitForm} />
      }
    />
  );
}
