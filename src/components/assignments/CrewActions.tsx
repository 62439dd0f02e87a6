import type { Assignment } from '@shoal/core/contract/assignments';
import { LIMITS } from '@shoal/core/limits';
import type { EndChange } from '@shoal/core/rules/assignments';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Timer from 'lucide-react-native/icons/timer';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { OvertimeFormSheet } from '@/components/payroll/OvertimeFormSheet';
import { RateFormSheet } from '@/components/payroll/RateFormSheet';
import { Button } from '@/components/ui/Button';
import { MenuButton } from '@/components/ui/MenuButton';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { formatCount } from '@/lib/format';
import { toast } from '@/stores/toast';
import { ApproverSheet } from './ApproverSheet';
import { EndDateSheet } from './EndDateSheet';

type SheetName = EndChange | 'rate' | 'overtime' | 'approver';

interface Props {
  assignments: Assignment[];
  onClear: () => void;
}

/** The bulk actions for the selected `assignments`. Only a change of the end date clears the selection. */
export function CrewActions({ assignments, onClear }: Props): ReactElement {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sheetProps = { assignments, onClose: (): void => setSheetName(null) };

  function openSheet(name: SheetName): void {
    if (assignments.length <= LIMITS.batch) setSheetName(name);
    else toast(`Select at most ${formatCount(LIMITS.batch)} assignments.`, { tone: 'bad' });
  }

  return (
    <SelectionBar selectedCount={assignments.length} onClear={onClear}>
      <MenuButton
        label="Change"
        items={[
          { label: 'Change rate', icon: Banknote, onPress: () => openSheet('rate') },
          { label: 'Set overtime', icon: Timer, onPress: () => openSheet('overtime') },
          { label: 'Change approver', icon: UserCheck, onPress: () => openSheet('approver') },
          { label: 'End early', icon: CalendarX, destructive: true, onPress: () => openSheet('end') },
        ]}
      />
      <Button label="Extend" className="grow px-3" onPress={() => openSheet('extend')} />
      {sheetName === 'rate' && <RateFormSheet {...sheetProps} />}
      {sheetName === 'overtime' && <OvertimeFormSheet {...sheetProps} />}
      {sheetName === 'approver' && <ApproverSheet {...sheetProps} />}
      {(sheetName === 'extend' || sheetName === 'end') && (
        <EndDateSheet {...sheetProps} change={sheetName} onSaved={onClear} />
      )}
    </SelectionBar>
  );
}
