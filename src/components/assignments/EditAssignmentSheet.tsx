import { type Assignment, assignmentChanges, assignmentRoutes } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { StaffField } from '@/components/companies/StaffField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

interface Props {
  assignment: Assignment;
  onClose: () => void;
}

export function EditAssignmentSheet({ assignment, onClose }: Props): ReactElement {
  const { id, start_date, end_date, approver_id } = assignment;
  const updateAssignment = useWrite(assignmentRoutes.update);
  const form = useCheckedForm(assignmentChanges, {
    start_date,
    end_date,
    approver_id,
  });
  const { control } = form;
  const { dirtyFields } = form.formState;

  async function saveChanges(values: Partial<Assignment>): Promise<void> {
    // Only `dirtyFields` are sent, so that a concurrent change to another field is not overwritten.
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    await updateAssignment({ id, ...Object.fromEntries(changes) });
    toast('The assignment is saved.', { tone: 'good' });
  }

  return (
    <FormSheet
      title="Dates and approver"
      form={form}
      submitLabel="Save"
      onSubmit={saveChanges}
      onClose={onClose}
    >
      <DateField control={control} name="start_date" label="Start date" />
      <DateField
        control={control}
        name="end_date"
        label="End date"
        hint={`${assignment.talent_name} is told of new dates.`}
      />
      <StaffField
        control={control}
        name="approver_id"
        hint="Entries that are waiting go to the new approver."
      />
    </FormSheet>
  );
}
