import type { Assignment } from '@shoal/core/contract/assignments';
import { date as dateSchema } from '@shoal/core/contract/fields';
import { clampDate } from '@shoal/core/rules/timesheets';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { AvailabilityOffer } from '@/components/profiles/AvailabilityOffer';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useOwnEntries } from '@/hooks/entries/timesheet';
import { useFilters } from '@/hooks/filters';
import { useLayout } from '@/hooks/ui/layout';
import { today } from '@/lib/today';
import { buildWeek } from '@/lib/week';
import { AssignmentPicker } from './AssignmentPicker';
import { OwnEntrySheet, type SheetTarget } from './OwnEntrySheet';
import { hasWeekActions, WeekButtons } from './WeekButtons';
import { WeekPicker } from './WeekPicker';
import { WeekView } from './WeekView';

interface Props {
  assignment: Assignment;
  assignments: Assignment[];
}

export function Timesheet({ assignment, assignments }: Props): ReactElement {
  const { isWide } = useLayout();
  const [filters, setFilters] = useFilters('assignment', 'week');
  // The open sheet keeps its own assignment, because a refetch may change the default `assignment`.
  const [entrySheet, setEntrySheet] = useState<{ assignment: Assignment; target: SheetTarget } | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = clampDate(dateSchema.safeParse(filters.week).data ?? today(), assignment);
  const ownEntries = useOwnEntries(date);
  const week = buildWeek(assignment, ownEntries.items, date, today());

  function selectAssignment(id: string): void {
    setIsPickerOpen(false);
    setFilters({ assignment: id, week: null });
  }

  const picker = (
    <AssignmentPicker assignments={assignments} selectedId={assignment.id} onSelect={selectAssignment} />
  );
  return (
    <Screen
      title="Work"
      onRefresh={ownEntries.refetch}
      width={isWide ? 'wide' : 'readable'}
      actions={
        <>
          {!assignment.is_frozen && (
            <MessageButton iconOnly userId={assignment.approver_id} name={assignment.approver_name} />
          )}
          <IconButton label="Earnings" icon={Wallet} href="/earnings" />
        </>
      }
      footer={hasWeekActions(week) && <WeekButtons week={week} />}
    >
      <View className="flex-row items-start gap-6">
        {isWide && (
          <Section title="Assignments" className="w-96">
            {picker}
          </Section>
        )}
        <View className="flex-1 gap-3">
          {!isWide && (
            <Card className="px-2 py-0">
              <Row
                title={assignment.job_title}
                subtitle={assignment.company_name}
                trailing={<Icon icon={ChevronDown} />}
                onPress={() => setIsPickerOpen(true)}
              />
            </Card>
          )}
          <WeekPicker
            assignment={assignment}
            start={week.start}
            onChange={(day) => setFilters({ week: day })}
          />
          <WeekView
            week={week}
            ownEntries={ownEntries}
            onOpen={(target) => setEntrySheet({ assignment, target })}
          />
          <AvailabilityOffer />
        </View>
      </View>
      <Sheet open={isPickerOpen} title="Assignments" onClose={() => setIsPickerOpen(false)}>
        {picker}
      </Sheet>
      {entrySheet && (
        <OwnEntrySheet {...entrySheet} items={ownEntries.items} onClose={() => setEntrySheet(null)} />
      )}
    </Screen>
  );
}
