import { approvalRoutes, type Substitute } from '@shoal/core/contract/approvals';
import { companyRoutes } from '@shoal/core/contract/companies';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { usePages, useWholeList } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatDateRange } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';
import { SubstituteFormSheet } from './SubstituteFormSheet';

function SubstituteRow({ substitute }: { substitute: Substitute }): ReactElement {
  const { id, approver_id, approver_name, substitute_name, start_date, end_date } = substitute;
  const user = useUser();
  const removeSubstitute = useWrite(approvalRoutes.removeSubstitute);
  const canRemove = user.role === 'admin' || user.id === approver_id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this substitute?',
      message: `${substitute_name} will no longer approve for ${approver_name} on these dates.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) await removeSubstitute({ id });
  }

  return (
    <Row
      title={`${substitute_name} for ${approver_name}`}
      subtitle={formatDateRange(start_date, end_date)}
      leading={<Avatar name={substitute_name} />}
      actions={
        canRemove && <IconButton label={`Remove ${substitute_name}`} icon={Trash2} onPress={confirmRemoval} />
      }
      className="-mx-2"
    />
  );
}

export function SubstitutesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const substitutes = usePages(approvalRoutes.substitutes, {});
  const isOnlyStaffMember = useWholeList(companyRoutes.staff, {}).length === 1;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Sheet
      open
      title="Substitutes"
      scroll={false}
      onClose={onClose}
      footer={
        isOnlyStaffMember ? (
          <Button label="Invite a colleague" href="/company" onPress={onClose} />
        ) : (
          <Button label="Add a substitute" icon={Plus} onPress={() => setIsAdding(true)} />
        )
      }
    >
      <PagedList
        flush
        query={substitutes}
        keyOf={({ id }) => id}
        renderItem={(substitute) => <SubstituteRow substitute={substitute} />}
        empty={
          <EmptyState
            icon={UserCheck}
            title="Going away?"
            message="Let a colleague approve your entries for those days, so that nobody's pay has to wait."
          />
        }
      />
      {isAdding && <SubstituteFormSheet onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}
