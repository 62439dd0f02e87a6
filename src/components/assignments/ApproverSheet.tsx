import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { StaffField } from '@/components/companies/StaffField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { formatNameOrCount } from '@/lib/format';
import { toast } from '@/stores/toast';

interface Props {
  assignments: Assignment[];
  onClose: () => void;
}

export function ApproverSheet({ assignments, onClose }: Props): ReactElement {
  const changeApprovers = useWrite(assignmentRoutes.changeApprovers);
  const form = useCheckedForm(assignmentRoutes.changeApprovers.input, {
    assignment_ids: assignments.map(({ id }) => id),
  });
  return (
    <FormSheet
      title={`Approver for ${formatNameOrCount(assignments)}`}
      form={form}
      submitLabel="Save approver"
      onSubmit={(values) => changeApprovers(values).then(() => toast('Approver saved.'))}
      onClose={onClose}
    >
      <StaffField
        control={form.control}
        name="approver_id"
        hint="Entries that are waiting go to the new approver."
      />
    </FormSheet>
  );
}
