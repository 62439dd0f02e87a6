import type { DateOrder } from '@shoal/core/contract/imports';
import type { ReactElement } from 'react';
import type { InputProps, Option } from '@/components/ui/bind-field';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/ChoiceField';

const OPTIONS: Option<DateOrder>[] = [
  { value: 'day_first', label: 'Day first (31/12)' },
  { value: 'month_first', label: 'Month first (12/31)' },
];

type Props = Omit<InputProps<DateOrder>, 'label'> & { exampleDate: string };

export function DateOrderQuestion({ exampleDate, ...input }: Props): ReactElement {
  return (
    <Card selected={!input.value}>
      <Choices
        {...input}
        label={`In ${exampleDate}, does the day or the month come first?`}
        hint="Your answer applies to every date in the file."
        options={OPTIONS}
      />
    </Card>
  );
}
