import type { Assignment } from '@shoal/core/contract/assignments';
import { payTermRoutes } from '@shoal/core/contract/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { today } from '@/lib/today';
import { toast } from '@/stores/toast';

export function RateFormSheet({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}): ReactElement {
  const { id, currency, start_date, end_date, status } = assignment;
  const addRate = useWrite(payTermRoutes.addRate);
  const form = useCheckedForm(payTermRoutes.addRate.input, {
    id,
    hourly_rate: '',
    from_date: status === 'active' ? today() : start_date,
  });
  return (
    <FormSheet
      title="Change the rate"
      form={form}
      submitLabel="Save rate"
      onSubmit={(values) => addRate(values).then(() => toast('Rate saved.'))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hourly_rate"
        label={`New hourly rate (${currency})`}
        icon={Banknote}
        inputMode="decimal"
        autoFocus
      />
      <DateField
        control={form.control}
        name="from_date"
        label="For work from"
        hint="Earlier work keeps its pay. If work from this date is already paid, the next pay run adjusts it."
        min={start_date}
        max={end_date}
      />
    </FormSheet>
  );
}
