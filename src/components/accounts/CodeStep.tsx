import { accountRoutes, CODE_DIGITS, CODE_MINUTES } from '@shoal/core/contract/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { useCheckedForm } from '@/hooks/form';
import { useAndroidBack } from '@/hooks/ui/android-back';
import { useBusyPress } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { clearCodeRequest, extendCodeRequest } from '@/stores/code-request';
import { startSession } from '@/stores/session';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { SubmitError } from './SubmitError';

/** Validated on the client, because the server counts an incomplete code as a failed attempt. */
const completeCodeSchema = accountRoutes.verifyCode.input.refine(({ code }) => code.length === CODE_DIGITS, {
  path: ['code'],
  error: `Enter all ${CODE_DIGITS} digits.`,
});

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const verifyCode = useWrite(accountRoutes.verifyCode);
  const form = useCheckedForm(completeCodeSchema, { email, code: '' }, { hasRootError: true });
  const [busy, signIn] = useBusyPress(
    form.submit(async (values) => {
      startSession(await verifyCode(values));
      clearCodeRequest();
    }),
  );
  useAndroidBack(onBack);

  function handleCodeResent(): void {
    extendCodeRequest();
    form.reset();
  }

  return (
    <AuthFrame
      title="Check your mail"
      subtitle={`We sent a ${CODE_DIGITS}-digit code to ${email}. It works for ${CODE_MINUTES} minutes.`}
    >
      <CodeField control={form.control} name="code" label="Code" onComplete={signIn} />
      <SubmitError error={form.formState.errors.root} onRetry={signIn} />
      <Button label="Sign in" onPress={signIn} busy={busy} />
      <View>
        <ResendCode email={email} onSent={handleCodeResent} />
        <Button variant="ghost" small label="Use another address" onPress={onBack} />
      </View>
    </AuthFrame>
  );
}
