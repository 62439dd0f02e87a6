import type { Assignment } from '@shoal/core/contract/assignments';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCurrentRate, getStatusPill } from '@/components/assignments/labels';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatDateRange } from '@/lib/format';

interface Props {
  assignments: Assignment[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function AssignmentPicker({ assignments, selectedId, onSelect }: Props): ReactElement {
  return (
    <View className="gap-2">
      {assignments.map((assignment) => (
        <Card
          key={assignment.id}
          selected={assignment.id === selectedId}
          onPress={() => onSelect(assignment.id)}
          className="gap-1"
        >
          <WrappingRow className="items-start pb-1" trailing={<Pill {...getStatusPill(assignment)} />}>
            <Text variant="subheading">{assignment.job_title}</Text>
          </WrappingRow>
          <Fact icon={Building}>{assignment.company_name}</Fact>
          <Fact icon={Calendar}>{formatDateRange(assignment.start_date, assignment.end_date)}</Fact>
          <Fact icon={Banknote}>{`${formatCurrentRate(assignment)} an hour`}</Fact>
          <Fact icon={UserCheck}>{`${assignment.approver_name} approves`}</Fact>
        </Card>
      ))}
    </View>
  );
}
