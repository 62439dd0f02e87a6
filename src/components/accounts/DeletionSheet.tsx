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
import { useDeleteAccount } from '@/hooks/account-deletion';
import { useCheckedForm } from '@/hooks/form';
import { useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { DeletionPreview } from './DeletionPreview';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { id, role } = useUser();
  const preview = useRead(accountRoutes.previewDeletion, {}, { enabled: role === 'talent' });
  const duties = useRead(companyRoutes.duties, { id }, { enabled: isStaff(role) });
  const deleteAccount = useDeleteAccount();
  const { control, submit } = useCheckedForm(accountRoutes.deleteMe.input, { successor_id: null });
  // Cached counts may be stale, so deletion is enabled only after a refetch.
  const hasFreshData =
    !role || [preview, duties].some((query) => query.isSuccess && query.isFetchedAfterMount);
  const isBlocked = !!duties.data && !!getClosureError(duties.data);

  const submitDeletion = submit(async (succession) => {
    await deleteAccount(succession);
    toast('Your account is deleted.');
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
          onPress={submitDeletion}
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
