import { companyRoutes, INVITATION_DAYS } from '@shoal/core/contract/companies';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

export function useInviteRecruiter(): (email: string) => Promise<void> {
  const invite = useWrite(companyRoutes.invite);
  return async (email) => {
    await invite({ email });
    toast('Invitation sent.');
  };
}

export function InviteRecruiter(): ReactElement {
  const invite = useInviteRecruiter();
  const { control, submit, reset } = useCheckedForm(companyRoutes.invite.input, { email: '' });
  const send = submit(({ email }) => invite(email).then(() => reset()));
  return (
    <Card className="gap-3">
      <TextField
        control={control}
        name="email"
        label="Recruiter's e-mail"
        hint={`They have ${INVITATION_DAYS} days to sign in with this address and accept.`}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      <Button label="Send invitation" onPress={send} className="md:self-start" />
    </Card>
  );
}
