import type { Assignment } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Pill } from '@/components/ui/Pill';
import type { Column } from '@/components/ui/Table';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { Selection } from '@/hooks/ui/selection';
import { formatCount, formatDateRange } from '@/lib/format';
import { formatCurrentRate, getStatusPill } from './labels';

interface Props {
  assignment: Assignment;
  selection: Selection<Assignment>;
}

function RowCheckbox({ assignment, selection }: Props): ReactElement {
  return (
    <Checkbox hideLabel label={`Select ${assignment.talent_name}`} {...selection.checkbox([assignment])} />
  );
}

export function buildAssignmentColumns(selection: Selection<Assignment>): Column<Assignment>[] {
  return [
    {
      title: 'Select',
      control: true,
      width: 32,
      cell: (row) => <RowCheckbox assignment={row} selection={selection} />,
    },
    {
      title: 'Talent',
      flex: 3,
      cell: ({ talent_name }) => (
        <View className="flex-row items-center gap-2.5">
          <Avatar name={talent_name} size={30} />
          <Text variant="strong" className="shrink">
            {talent_name}
          </Text>
        </View>
      ),
    },
    { title: 'Job', flex: 2.5, cell: ({ job_title }) => job_title },
    { title: 'Dates', flex: 2.5, cell: (row) => formatDateRange(row.start_date, row.end_date) },
    { title: 'Approver', flex: 2, cell: ({ approver_name }) => approver_name },
    { title: 'Rate', width: 72, align: 'right', cell: formatCurrentRate },
    {
      title: 'Overtime',
      width: 76,
      align: 'right',
      cell: ({ overtime }) => (overtime ? `${formatCount(Number(overtime.multiplier))}×` : '–'),
    },
    { title: 'Status', width: 120, align: 'right', cell: (row) => <Pill {...getStatusPill(row)} /> },
  ];
}

/** The narrow layout of a table row. */
export function AssignmentCard({ assignment, selection }: Props): ReactElement {
  return (
    <Card className="flex-row items-center gap-0 p-1">
      <RowCheckbox assignment={assignment} selection={selection} />
      <Tap href={`/assignments/${assignment.id}`} className="flex-1 rounded-xl py-2 pr-2">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {assignment.talent_name}
          </Text>
          <Pill {...getStatusPill(assignment)} />
        </View>
        <Text variant="small" tone="soft" numberOfLines={1}>
          {assignment.job_title}
        </Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" className="shrink">
            {formatDateRange(assignment.start_date, assignment.end_date)}
          </Text>
          <Text
            variant="small"
            numberOfLines={1}
            className="shrink"
          >{`${formatCurrentRate(assignment)} · ${assignment.approver_name} approves`}</Text>
        </View>
      </Tap>
    </Card>
  );
}
