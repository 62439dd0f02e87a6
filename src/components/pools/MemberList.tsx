import { type Member, type Pool, poolRoutes } from '@shoal/core/contract/pools';
import type { MemberStatus } from '@shoal/core/rules/membership';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TalentProfile } from '@/components/profiles/TalentProfile';
import { Checkbox } from '@/components/ui/Checkbox';
import { PagedList } from '@/components/ui/PagedList';
import { SearchBox } from '@/components/ui/SearchBox';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Sheet } from '@/components/ui/Sheet';
import { useFilters } from '@/hooks/filters';
import { useMemberDecision } from '@/hooks/pools';
import { usePages } from '@/hooks/reads';
import { useSelection } from '@/hooks/ui/selection';
import { formatSelectAllLabel } from '@/lib/format';
import { useUser } from '@/stores/session';
import { MemberDecisions } from './MemberDecisions';
import { MemberRow } from './MemberRow';
import { NoMembers } from './NoMembers';
import { ResendInvitationButton } from './ResendInvitationButton';

/** Lists the memberships of `pool` that have `status`, with bulk actions for staff. */
export function MemberList({ pool, status }: { pool: Pool; status: MemberStatus }): ReactElement {
  const [{ name = '', person }, change] = useFilters('name', 'person');
  const query = usePages(poolRoutes.members, { id: pool.id, status, name }, { keepPrevious: true });
  const members = query.data ?? [];
  const { checkbox, clear: clearSelection } = useSelection();
  const getCheckboxProps = (rows: Member[]): ReturnType<typeof checkbox> =>
    checkbox(rows.map(({ user_id }) => ({ id: user_id })));
  const selectedMembers = members.filter((member) => getCheckboxProps([member]).value);
  const decide = useMemberDecision(pool, status);
  const canDecide = useUser().role !== 'talent' && status !== 'removed';
  const openedMembers = members.filter(({ user_id }) => user_id === person);
  const openedInvitee = openedMembers.find((member) => member.status === 'invited');
  const setSearchText = (next: string): void => change({ name: next });
  const closeProfile = (): void => change({ person: null });

  const header = (
    <>
      <SearchBox label="Search by name" value={name} onChange={setSearchText} />
      {canDecide && members.length > 0 && (
        <View className="-mb-2 self-start pl-3 md:pl-2">
          <Checkbox
            label={formatSelectAllLabel(members.length, query.hasNextPage)}
            {...getCheckboxProps(members)}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <PagedList
        flush
        header={header}
        query={query}
        keyOf={({ user_id }) => user_id}
        renderItem={(member) => (
          <View className="flex-row items-center border-t border-line py-1">
            {canDecide && (
              <Checkbox label={`Select ${member.display_name}`} hideLabel {...getCheckboxProps([member])} />
            )}
            <MemberRow member={member} decide={canDecide ? decide : undefined} />
          </View>
        )}
        empty={<NoMembers status={status} onClearSearch={name ? () => setSearchText('') : undefined} />}
      />
      {selectedMembers.length > 0 && (
        <View className="-mt-3 border-t border-line py-3 md:flex-row">
          <SelectionBar selectedCount={selectedMembers.length} onClear={clearSelection}>
            <MemberDecisions members={selectedMembers} decide={decide} showCount />
          </SelectionBar>
        </View>
      )}
      {!!person && (
        <Sheet open title="Profile" onClose={closeProfile}>
          <TalentProfile
            id={person}
            actions={
              canDecide && (
                <>
                  {openedInvitee && <ResendInvitationButton member={openedInvitee} />}
                  <MemberDecisions
                    members={openedMembers}
                    decide={(...args) => decide(...args).then(closeProfile)}
                  />
                </>
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}
