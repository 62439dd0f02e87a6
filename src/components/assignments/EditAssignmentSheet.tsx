import { type Assignment, assignmentChanges, assignmentRoutes } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { StaffField } from '@/components/companies/StaffField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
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
  const { control, formState, submit } = useCheckedForm(assignmentChanges, {
    start_date,
    end_date,
    approver_id,
  });
  const { isDirty, dirtyFields } = formState;

  const saveChanges = submit(async (values) => {
    // Only `dirtyFields` are sent, so that a concurrent change to another field is not overwritten.
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    await updateAssignment({ id, ...Object.fromEntries(changes) });
    onClose();
    toast('The assignment is saved.', { tone: 'good' });
  });

  return (
    <Sheet
      open
      title="Dates and approver"
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveChanges} />}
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
    </Sheet>
  );
}
