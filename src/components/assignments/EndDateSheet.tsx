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
import { OverlapWarning } from './OverlapWarning';

const DEFAULT_EXTENSION_WEEKS = 4;
const EXTENSION_WEEK_OPTIONS = [1, 2, DEFAULT_EXTENSION_WEEKS, 12];

interface Props {
  assignments: Pick<Assignment, 'id' | 'talent_id' | 'talent_name' | 'end_date'>[];
  change: EndChange;
  onSaved?: () => void;
  onClose: () => void;
}

function getEndDateRange(assignments: Props['assignments']): { earliest: string; latest: string } {
  const endDates = assignments.map(({ end_date }) => end_date).sort();
  return { earliest: endDates.at(0) ?? today(), latest: endDates.at(-1) ?? today() };
}

function describeEndDates(assignments: Props['assignments'], change: EndChange): string {
  const { earliest, latest } = getEndDateRange(assignments);
  if (assignments.length === 1) return `${assignments[0]?.talent_name}’s last day is ${formatDate(latest)}.`;
  if (earliest === latest) return `Their last day is ${formatDate(latest)}.`;
  const direction = change === 'extend' ? 'later' : 'earlier';
  return `Their last days are ${formatDateRange(earliest, latest)}. One that is ${direction} than the new day stays as it is.`;
}

/** Extends `assignments` or ends them early, according to `change`. */
export function EndDateSheet({ assignments, change, onSaved, onClose }: Props): ReactElement {
  const isExtension = change === 'extend';
  const latestEndDate = getEndDateRange(assignments).latest;
  const getExtendedDate = (weekCount: number): string => addDays(latestEndDate, 7 * weekCount);
  const changeEnds = useWrite(assignmentRoutes.changeEnds);
  const { control, setValue, submit } = useCheckedForm(assignmentRoutes.changeEnds.input, {
    assignment_ids: assignments.map(({ id }) => id),
    change,
    end_date: isExtension ? getExtendedDate(DEFAULT_EXTENSION_WEEKS) : today(),
  });
  const newEndDate = useWatch({ control, name: 'end_date' });

  const saveEndDate = submit(async (input) => {
    const { changed } = await changeEnds(input);
    onSaved?.();
    onClose();
    const subject =
      assignments.length === 1 ? 'The last day' : `The last day of ${plural(changed, 'assignment')}`;
    toast(`${subject} is now ${formatDate(input.end_date)}.`, { tone: 'good' });
  });

  const actionObject = assignments.length === 1 ? 'assignment' : plural(assignments.length, 'assignment');
  const actionLabel = `${isExtension ? 'Extend' : 'End'} ${actionObject}`;
  return (
    <Sheet
      open
      title={actionLabel}
      onClose={onClose}
      footer={
        <Button label={actionLabel} variant={isExtension ? 'primary' : 'danger'} onPress={saveEndDate} />
      }
    >
      <Text tone="soft">{describeEndDates(assignments, change)}</Text>
      {isExtension && (
        <Choices
          label="Extend by"
          options={EXTENSION_WEEK_OPTIONS.map((weekCount) => ({
            value: getExtendedDate(weekCount),
            label: plural(weekCount, 'week'),
          }))}
          value={newEndDate}
          onChange={(endDate: string) => setValue('end_date', endDate, { shouldValidate: true })}
        />
      )}
      <DateField
        control={control}
        name="end_date"
        label="New last day"
        hint="The talent is told, and can log work up to this day."
      />
      {isExtension && (
        <OverlapWarning
          talentIds={assignments.map(({ talent_id }) => talent_id)}
          startDate={addDays(latestEndDate, 1)}
          endDate={newEndDate}
        />
      )}
    </Sheet>
  );
}
