import { accountRoutes } from '@shoal/core/contract/accounts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { useParts } from '@/lib/parts';

export function AddressStep({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { SignInFooter } = useParts();
  const requestCode = useWrite(accountRoutes.requestCode);
  const form = useCheckedForm(accountRoutes.requestCode.input, { email });
  const send = form.submit(async (values) => {
    await requestCode(values);
    onSent(values.email);
  });
  return (
    <AuthFrame title="Welcome to Shoal" subtitle="Sign in or sign up with a code. No password needed.">
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={send}
      />
      <Button label="Send code" onPress={send} busy={form.formState.isSubmitting} />
      {SignInFooter && <SignInFooter />}
    </AuthFrame>
  );
}
