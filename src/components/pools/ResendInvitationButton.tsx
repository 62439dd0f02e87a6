import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import type { Member } from '@shoal/core/contract/pools';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

export function ResendInvitationButton({ member }: { member: Member }): ReactElement {
  const sendRequest = useWrite(poolInvitationRoutes.resend);

  async function resendInvitation(): Promise<void> {
    await sendRequest({ id: member.user_id });
    toast(`${member.display_name} will get the invitation again.`);
  }

  return <Button label="Send again" icon={Send} variant="secondary" small onPress={resendInvitation} />;
}
