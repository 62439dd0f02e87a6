import type { Assignment } from '@shoal/core/contract/assignments';
import { payTermRoutes } from '@shoal/core/contract/payroll';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { formatNameOrCount } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

const DEFAULT_MULTIPLIER = '1.5';

/** "8.00" becomes "8"; an unset threshold becomes an empty field. */
function formatThreshold(hours: string | null | undefined): string {
  return hours ? String(Number(hours)) : '';
}

interface Props {
  assignments: Assignment[];
  onClose: () => void;
}

export function OvertimeFormSheet({ assignments, onClose }: Props): ReactElement {
  const assignment_ids = assignments.map(({ id }) => id);
  // The first terms in the crew are the default, so that later hires get the same ones without typing.
  const overtime = assignments.find((assignment) => assignment.overtime)?.overtime;
  const setOvertime = useWrite(payTermRoutes.setCrewOvertime);
  const removeOvertime = useWrite(payTermRoutes.removeCrewOvertime);
  const form = useCheckedForm(payTermRoutes.setCrewOvertime.input, {
    assignment_ids,
    daily_hours: formatThreshold(overtime?.daily_hours),
    weekly_hours: formatThreshold(overtime?.weekly_hours),
    multiplier: overtime?.multiplier ?? DEFAULT_MULTIPLIER,
  });

  async function disableOvertime(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Turn overtime off?',
      message:
        'Every hour is then paid at its plain rate. The next pay run takes back any overtime extra that is already paid.',
      confirmLabel: 'Turn off',
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeOvertime({ assignment_ids });
    onClose();
  }

  return (
    <FormSheet
      title={`Overtime for ${formatNameOrCount(assignments)}`}
      form={form}
      submitLabel="Save overtime"
      onSubmit={(values) => setOvertime(values).then(() => toast('Overtime saved.'))}
      onClose={onClose}
    >
      <Text variant="small">Set a daily threshold, a weekly one or both. No hour counts twice.</Text>
      <TextField
        control={form.control}
        name="daily_hours"
        label="Regular hours a day"
        placeholder="No daily threshold"
        inputMode="decimal"
      />
      <TextField
        control={form.control}
        name="weekly_hours"
        label="Regular hours a week"
        placeholder="No weekly threshold"
        inputMode="decimal"
      />
      <TextField
        control={form.control}
        name="multiplier"
        label="Multiplier"
        hint="1.5 is time and a half."
        inputMode="decimal"
      />
      <Text variant="small">
        These terms cover the whole assignment. The next pay run adjusts work that is already paid.
      </Text>
      {overtime && <Button variant="danger" label="Turn overtime off" onPress={disableOvertime} />}
    </FormSheet>
  );
}
