import type { Assignment } from '@shoal/core/contract/assignments';
import { payTermRoutes } from '@shoal/core/contract/payroll';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { formatNameOrCount } from '@/lib/format';
import { today } from '@/lib/today';
import { toast } from '@/stores/toast';

interface Props {
  assignments: Assignment[];
  onClose: () => void;
}

export function RateFormSheet({ assignments, onClose }: Props): ReactElement {
  const currencies = [...new Set(assignments.map(({ currency }) => currency))];
  const [earliestStartDate] = assignments.map(({ start_date }) => start_date).sort();
  const [earliestEndDate] = assignments.map(({ end_date }) => end_date).sort();
  const addRate = useWrite(payTermRoutes.addCrewRate);
  const form = useCheckedForm(payTermRoutes.addCrewRate.input, {
    assignment_ids: assignments.map(({ id }) => id),
    hourly_rate: '',
    from_date: assignments.some(({ status }) => status === 'active') ? today() : earliestStartDate,
  });
  return (
    <FormSheet
      title={`Rate for ${formatNameOrCount(assignments)}`}
      form={form}
      submitLabel="Save rate"
      onSubmit={(values) => addRate(values).then(() => toast('Rate saved.'))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="hourly_rate"
        label={`New hourly rate (${currencies.join(', ')})`}
        icon={Banknote}
        inputMode="decimal"
        autoFocus
      />
      <DateField
        control={form.control}
        name="from_date"
        label="For work from"
        hint="Earlier work keeps its pay. If work from this date is already paid, the next pay run adjusts it."
        min={earliestStartDate}
        max={earliestEndDate}
      />
    </FormSheet>
  );
}
