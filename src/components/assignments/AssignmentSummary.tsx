import type { Assignment } from '@shoal/core/contract/assignments';
import type { EndChange } from '@shoal/core/rules/assignments';
import { dateIn, daysBetween } from '@shoal/core/rules/dates';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatTimeZone } from '@/components/companies/labels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDateRange } from '@/lib/format';
import { EditAssignmentSheet } from './EditAssignmentSheet';
import { EndDateSheet } from './EndDateSheet';
import { formatCurrentRate, getStatusPill } from './labels';

export function AssignmentSummary({ assignment }: { assignment: Assignment }): ReactElement {
  const { start_date, end_date, time_zone, status } = assignment;
  const [sheet, setSheet] = useState<EndChange | 'edit' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const statusPill = getStatusPill(assignment);
  return (
    <Card className="gap-3 md:p-5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="subheading">{formatDateRange(start_date, end_date)}</Text>
        <Pill {...statusPill} />
      </View>
      <ProgressBar
        label="Days gone"
        tone={statusPill.tone}
        value={daysBetween(start_date, dateIn(time_zone, new Date())) + 1}
        max={daysBetween(start_date, end_date) + 1}
      />
      <View className="flex-row flex-wrap gap-x-5 gap-y-1">
        <Fact icon={Banknote} tone="soft">{`${formatCurrentRate(assignment)} an hour`}</Fact>
        <Fact icon={UserCheck} tone="soft">{`${assignment.approver_name} approves`}</Fact>
        <Fact icon={Globe} tone="soft">
          {formatTimeZone(time_zone)}
        </Fact>
      </View>
      {assignment.is_frozen ? (
        <Text variant="small">
          This person deleted their account, so the dates and entries can no longer change.
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button small label="Extend" icon={CalendarPlus} onPress={() => setSheet('extend')} />
          {status === 'active' && (
            <Button
              small
              variant="secondary"
              label="End early"
              icon={CalendarX}
              onPress={() => setSheet('end')}
            />
          )}
          <Button
            small
            variant="secondary"
            label="Edit"
            aria-label="Edit dates or approver"
            icon={Pencil}
            onPress={() => setSheet('edit')}
          />
        </View>
      )}
      {sheet === 'edit' && <EditAssignmentSheet assignment={assignment} onClose={closeSheet} />}
      {sheet && sheet !== 'edit' && (
        <EndDateSheet assignments={[assignment]} change={sheet} onClose={closeSheet} />
      )}
    </Card>
  );
}
