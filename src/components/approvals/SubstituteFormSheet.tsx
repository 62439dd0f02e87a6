import { approvalRoutes } from '@shoal/core/contract/approvals';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StaffField } from '@/components/companies/StaffField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { today } from '@/lib/today';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';

export function SubstituteFormSheet({ onClose }: { onClose: () => void }): ReactElement {
  const user = useUser();
  const addSubstitute = useWrite(approvalRoutes.addSubstitute);
  const form = useCheckedForm(approvalRoutes.addSubstitute.input, {
    approver_id: user.id,
    start_date: today(),
  });
  const { control } = form;
  const [approverId, startDate] = useWatch({ control, name: ['approver_id', 'start_date'] });
  return (
    <FormSheet
      title="Add a substitute"
      form={form}
      submitLabel="Save substitute"
      onSubmit={(values) =>
        addSubstitute(values).then(({ substitute_name }) => toast(`${substitute_name} has been told.`))
      }
      onClose={onClose}
    >
      {user.role === 'admin' && <StaffField control={control} name="approver_id" label="Who is away" />}
      <StaffField control={control} name="substitute_id" label="Substitute" except={approverId} />
      <DateField control={control} name="start_date" label="First day" min={today()} />
      <DateField control={control} name="end_date" label="Last day" min={startDate} />
    </FormSheet>
  );
}
