import { accountRoutes, DELETED_NAME } from '@shoal/core/contract/accounts';
import { companyRoutes } from '@shoal/core/contract/companies';
import { isStaff } from '@shoal/core/rules/access';
import { getClosureError } from '@shoal/core/rules/departure';
import type { ReactElement } from 'react';
import { DutyTransfer } from '@/components/companies/DutyTransfer';
import { Button } from '@/components/ui/Button';
import { Loadable } from '@/components/ui/Loadable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/accounts';
import { useCheckedForm } from '@/hooks/form';
import { deleteStoredQueue } from '@/hooks/queue';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { DeletionPreview } from './DeletionPreview';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, role } = useUser();
  const preview = useRead(accountRoutes.previewDeletion, {}, { enabled: role === 'talent' });
  const duties = useRead(companyRoutes.duties, { id }, { enabled: isStaff(role) });
  const deleteMe = useWrite(accountRoutes.deleteMe, { refresh: [companyRoutes.duties] });
  const signOut = useSignOut();
  const { control, submit } = useCheckedForm(accountRoutes.deleteMe.input, { successor_id: null });
  // Cached counts may be stale, so deletion is enabled only after a refetch.
  const hasFreshData =
    !role || [preview, duties].some((query) => query.isSuccess && query.isFetchedAfterMount);
  const isBlocked = !!duties.data && !!getClosureError(duties.data);

  const deleteAccount = submit(async (succession) => {
    await deleteMe(succession);
    toast('Your account is deleted.');
    signOut();
    await deleteStoredQueue(id);
  });

  return (
    <Sheet
      open
      title="Delete your account?"
      onClose={onClose}
      footer={
        <Button
          label="Delete for good"
          variant="danger"
          disabled={!hasFreshData || isBlocked}
          onPress={deleteAccount}
        />
      }
    >
      <Text tone="soft">
        Your name, your address, your inbox and the messages that you sent are erased. This cannot be undone.
      </Text>
      {role === 'talent' && (
        <Loadable query={preview}>{(counts) => <DeletionPreview {...counts} />}</Loadable>
      )}
      {isStaff(role) && (
        <>
          <Text tone="soft">{`What you did for the company stays, under “${DELETED_NAME}”.`}</Text>
          <Loadable query={duties}>
            {(data) => <DutyTransfer departingUserId={id} duties={data} control={control} />}
          </Loadable>
        </>
      )}
    </Sheet>
  );
}
