import { zodResolver } from '@hookform/resolvers/zod';
import { plainMessage } from '@shoal/core/contract/parse';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toApiError } from '@/services/api-error';
import { toast } from '@/stores/toast';

export interface Form<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Makes the handler for the form's button. A refusal shows beside its field, or as a toast if it names none here. */
  submit: (save: (values: Output) => Promise<unknown>) => () => Promise<void>;
}

interface FormOptions {
  /** The form renders `errors.root`, so an error without a field is stored there instead of shown as a toast. */
  hasRootError?: boolean;
}

/** A form that is checked by a schema of the contract, so by the same rules as on the server. */
export function useCheckedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  { hasRootError }: FormOptions = {},
): Form<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: plainMessage }),
    defaultValues,
  });

  function showError(error: unknown): void {
    const { message, fields = {} } = toApiError(error);
    const fieldErrors = Object.entries(fields).filter(([name]) => get(form.getValues(), name) !== undefined);
    if (fieldErrors.length === 0)
      return hasRootError ? form.setError('root', { message }) : toast(message, { tone: 'bad' });
    for (const [name, text] of fieldErrors)
      form.setError(name as Path<Values>, { message: text }, { shouldFocus: true });
  }

  return {
    ...form,
    submit: (save) => () => form.handleSubmit((values) => save(values).then(() => undefined, showError))(),
  };
}
