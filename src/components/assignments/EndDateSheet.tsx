import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import type { EndChange } from '@shoal/core/rules/assignments';
import { addDays } from '@shoal/core/rules/dates';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { formatDate, formatDateRange, plural } from '@/lib/format';
import { today } from '@/lib/today';
import { toast } from '@/stores/toast';

const DEFAULT_EXTENSION_WEEKS = 4;
const EXTENSION_WEEK_OPTIONS = [1, 2, DEFAULT_EXTENSION_WEEKS, 12];

interface Props {
  assignments: Pick<Assignment, 'id' | 'talent_name' | 'end_date'>[];
  change: EndChange;
  onSaved?: () => void;
  onClose: () => void;
}

/** Extends one assignment or many, or ends them early. */
export function EndDateSheet({ assignments, change, onSaved, onClose }: Props): ReactElement {
  const isExtension = change === 'extend';
  const endDates = assignments.map(({ end_date }) => end_date).sort();
  const latestEndDate = endDates.at(-1) ?? today();
  const changeEnds = useWrite(assignmentRoutes.changeEnds);
  const { control, setValue, submit } = useCheckedForm(assignmentRoutes.changeEnds.input, {
    assignment_ids: assignments.map(({ id }) => id),
    change,
    end_date: isExtension ? addDays(latestEndDate, 7 * DEFAULT_EXTENSION_WEEKS) : today(),
  });
  const newEndDate = useWatch({ control, name: 'end_date' });

  const saveEndDate = submit(async (input) => {
    const { changed } = await changeEnds(input);
    onSaved?.();
    onClose();
    toast(`The last day of ${plural(changed, 'assignment')} is now ${formatDate(input.end_date)}.`, {
      tone: 'good',
    });
  });

  const actionLabel = `${isExtension ? 'Extend' : 'End'} ${assignments.length === 1 ? 'assignment' : plural(assignments.length, 'assignment')}`;
  return (
    <Sheet
      open
      title={actionLabel}
      onClose={onClose}
      footer={
        <Button label={actionLabel} variant={isExtension ? 'primary' : 'danger'} onPress={saveEndDate} />
      }
    >
      <Text tone="soft">
        {assignments.length === 1
          ? `${assignments[0]?.talent_name}’s last day is now ${formatDate(latestEndDate)}.`
          : `Their last days are now ${formatDateRange(endDates[0] ?? latestEndDate, latestEndDate)}. One that is ${isExtension ? 'later' : 'earlier'} than the new day stays as it is.`}
      </Text>
      {isExtension && (
        <Choices
          label="Extend by"
          options={EXTENSION_WEEK_OPTIONS.map((weeks) => ({
            value: addDays(latestEndDate, 7 * weeks),
            label: plural(weeks, 'week'),
          }))}
          value={newEndDate}
          onChange={(day: string) => setValue('end_date', day, { shouldValidate: true })}
        />
      )}
      <DateField
        control={control}
        name="end_date"
        label="New last day"
        hint="The talent is told, and can log work up to this day."
      />
    </Sheet>
  );
}
