import { typedExpense } from '@shoal/core/contract/entries';
import { byRule } from '@shoal/core/contract/fields';
import { checkAmount, EXPENSE_CATEGORIES, RECEIPT_THRESHOLD } from '@shoal/core/rules/entries';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { CurrencyField } from '@/components/companies/CurrencyField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import type { ReceiptChange } from '@/hooks/entries/savers';
import { useCheckedForm } from '@/hooks/form';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { formatMoney } from '@/lib/format';
import type { LocalExpense } from '@/lib/queue/record';
import { categories } from './categories';
import { EntryFormSheet } from './EntryFormSheet';
import { type EntryFormProps, getDateBounds, NOTE_FIELD_PROPS } from './form-props';
import { ReceiptField } from './ReceiptField';
import type { Receipt } from './ReceiptPreview';

const schema = typedExpense
  .extend({ receipt_url: z.custom<Receipt | null>() })
  .transform(byRule(checkAmount));

const categoryOptions = EXPENSE_CATEGORIES.map((value) => ({ value, ...categories[value] }));

function getReceiptChange(receipt: Receipt | null): ReceiptChange {
  if (!receipt) return { hasReceipt: false, file: null };
  return { hasReceipt: true, file: typeof receipt === 'object' && 'uri' in receipt ? receipt : undefined };
}

export function ExpenseForm(props: EntryFormProps<LocalExpense>): ReactElement {
  const { assignment, date, entry, queuedReceipt, saver, onClose } = props;
  const hasLargeText = useHasLargeText();
  const columnClassName = hasLargeText ? undefined : 'flex-1';
  const { control, formState, submit } = useCheckedForm(schema, {
    spent_on: date,
    amount: entry?.amount ?? '',
    currency: entry?.currency ?? assignment.currency,
    category: entry?.category ?? 'travel',
    receipt_url: queuedReceipt ?? entry?.receipt_url ?? null,
    note: entry?.note ?? '',
  });
  const saveEntry = submit(({ receipt_url, note = '', ...values }) =>
    saver.saveEntry({ ...values, note }, getReceiptChange(receipt_url)).then(onClose),
  );

  return (
    <EntryFormSheet {...props} noun="expense" dirty={formState.isDirty} onSave={saveEntry}>
      <View className={hasLargeText ? 'gap-4' : 'flex-row gap-2'}>
        <TextField
          control={control}
          name="amount"
          label="Amount"
          icon={Banknote}
          inputMode="decimal"
          autoComplete="off"
          autoFocus={!entry}
          className={columnClassName}
        />
        <CurrencyField control={control} name="currency" className={columnClassName} />
      </View>
      <ReceiptField
        control={control}
        name="receipt_url"
        label="Receipt"
        hint={`Needed above ${formatMoney(RECEIPT_THRESHOLD, assignment.currency)}, and for any other currency`}
      />
      <ChoiceField control={control} name="category" label="Category" options={categoryOptions} />
      <DateField control={control} name="spent_on" label="Date" {...getDateBounds(assignment)} />
      <TextField control={control} name="note" {...NOTE_FIELD_PROPS} />
    </EntryFormSheet>
  );
}
