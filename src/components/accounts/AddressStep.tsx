import { accountRoutes } from '@shoal/core/contract/accounts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { useParts } from '@/lib/parts';
import { toApiError } from '@/services/api-error';
import { SubmitError } from './SubmitError';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

/** An error with `fields.code` means that a recently sent code is still valid. */
function ignoreResendCooldown(error: unknown): void {
  if (!toApiError(error).fields?.code) throw error;
}

export function AddressStep({ email, onSent }: Props): ReactElement {
  const { SignInFooter } = useParts();
  const requestCode = useWrite(accountRoutes.requestCode);
  const form = useCheckedForm(accountRoutes.requestCode.input, { email }, { hasRootError: true });
  const sendCode = form.submit(async (values) => {
    await requestCode(values).catch(ignoreResendCooldown);
    onSent(values.email);
  });
  return (
    <AuthFrame title="Welcome to Shoal" subtitle="Sign in or sign up with a code. No password needed.">
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        icon={Mail}
        inputMode="email"
        enterKeyHint="send"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onSubmitEditing={sendCode}
      />
      <SubmitError error={form.formState.errors.root} onRetry={sendCode} />
      <Button label="Send code" onPress={sendCode} busy={form.formState.isSubmitting} />
      {SignInFooter && <SignInFooter />}
    </AuthFrame>
  );
}
