import { succession } from '@shoal/core/contract/accounts';
import { type Colleague, companyRoutes } from '@shoal/core/contract/companies';
import { getClosureError } from '@shoal/core/rules/departure';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Loadable } from '@/components/ui/Loadable';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/accounts';
import { useCheckedForm } from '@/hooks/form';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { DutyTransfer } from './DutyTransfer';
import { getDepartureLabel } from './labels';

interface Props {
  colleague: Colleague;
  isOnlyStaffMember: boolean;
  onClose: () => void;
}

/** Confirms the removal of `colleague`, who may be the current user. */
export function DepartureSheet({
  colleague: { id, display_name: name },
  isOnlyStaffMember,
  onClose,
}: Props): ReactElement {
  const userId = useUser().id;
  const isSelf = userId === id;
  const duties = useRead(companyRoutes.duties, { id });
  const remove = useWrite(companyRoutes.removeStaff);
  const close = useWrite(companyRoutes.close);
  const signOut = useSignOut();
  const { control, submit } = useCheckedForm(succession, { successor_id: isSelf ? null : userId });
  const label = getDepartureLabel({ isSelf, isOnlyStaffMember });

  const submitDeparture = submit(async ({ successor_id }) => {
    await (isOnlyStaffMember ? close({}) : remove({ id, successor_id }));
    toast(isSelf ? 'You have left the company.' : `${name} was removed.`);
    onClose();
    if (isSelf) signOut();
  });

  return (
    <Sheet
      open
      title={isSelf ? `${label}?` : `Remove ${name}?`}
      onClose={onClose}
      footer={
        <Button
          label={label}
          variant="danger"
          disabled={!duties.data || !!getClosureError(duties.data)}
          onPress={submitDeparture}
        />
      }
    >
      <Text tone="soft">
        {`${isSelf ? 'You lose' : `${name} loses`} access to the company at once, and will be signed out on every device.`}
      </Text>
      <Loadable query={duties} skeleton={<Skeleton rows={1} />}>
        {(data) => <DutyTransfer departingUserId={id} duties={data} control={control} />}
      </Loadable>
    </Sheet>
  );
}
