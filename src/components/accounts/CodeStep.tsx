import { accountRoutes, CODE_DIGITS } from '@shoal/core/contract/accounts';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { startSession } from '@/stores/session';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const verifyCode = useWrite(accountRoutes.verifyCode);
  const form = useCheckedForm(accountRoutes.verifyCode.input, { email, code: '' });
  const signIn = form.submit(async (values) => startSession(await verifyCode(values)));
  return (
    <AuthFrame title="Check your mail" subtitle={`We sent a ${CODE_DIGITS}-digit code to ${email}.`}>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn}
      />
      <Button label="Sign in" onPress={signIn} busy={form.formState.isSubmitting} />
      <Button variant="ghost" label="Use another address" onPress={onBack} />
    </AuthFrame>
  );
}
