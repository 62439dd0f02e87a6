import { type Duties, isSuccessorRequired, getClosureError } from '@shoal/core/rules/departure';
import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import type { Succession } from '@shoal/core/contract/accounts';
import { formatEntryCount, plural } from '@/lib/format';
import { StaffField } from './StaffField';

interface Props {
  departingUserId: string;
  duties: Duties;
  control: Control<Succession>;
}

/** Lists the `duties` of a departing staff member, with the `successor_id` field when one is required. */
export function DutyTransfer({ departingUserId, duties, control }: Props): ReactElement | null {
  const { has_colleagues, is_only_admin, running_assignments, waiting_entries } = duties;
  const pendingEntriesText = `${formatEntryCount(waiting_entries)} waiting for a decision`;
  const closureError = getClosureError(duties);
  if (closureError) return <Banner tone="warn" message={closureError} />;

  if (!has_colleagues) {
    return (
      <Card className="bg-field">
        <Text variant="strong">The company closes for good</Text>
        <Fact icon={Building} tone="soft">
          Its pools, events, news and notes on candidates are deleted, and its jobs close. Talent keep their
          approved history. Export your reports first.
        </Fact>
        {waiting_entries > 0 && (
          <Fact icon={ClipboardCheck} tone="warn">{`${pendingEntriesText} will be rejected.`}</Fact>
        )}
      </Card>
    );
  }

  if (!isSuccessorRequired(duties)) return null;
  return (
    <>
      <Card className="bg-field">
        <Text variant="strong">To hand over first</Text>
        {is_only_admin && (
          <Fact icon={Shield} tone="soft">
            The role of admin, which nobody else has
          </Fact>
        )}
        {running_assignments > 0 && (
          <Fact icon={ClipboardList} tone="soft">
            {plural(running_assignments, 'running assignment')}
          </Fact>
        )}
        {waiting_entries > 0 && (
          <Fact icon={ClipboardCheck} tone="soft">
            {pendingEntriesText}
          </Fact>
        )}
      </Card>
      <StaffField control={control} name="successor_id" label="Hand over to" except={departingUserId} />
    </>
  );
}
