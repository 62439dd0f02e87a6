import { accountRoutes } from '@shoal/core/contract/accounts';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AddressStep } from '@/components/accounts/AddressStep';
import { CodeStep } from '@/components/accounts/CodeStep';
import { useSession } from '@/stores/session';

/** Only talent can join a pool, so a new user who came from an invite link skips the role choice. */
function getSignUpPath(destination: string): string {
  return destination.startsWith('/join/') ? '/onboarding' : '/welcome';
}

export default function SignIn(): ReactElement {
  const { session, destination } = useSession();
  // Kept in the URL, because a mobile browser may reload the page while the user reads the code in their mail app.
  const codeRecipient = accountRoutes.requestCode.input.safeParse(useLocalSearchParams()).data?.email;
  const [initialEmail, setInitialEmail] = useState('');

  function returnToAddressStep(email: string): void {
    setInitialEmail(email);
    router.setParams({ email: undefined });
  }

  if (session) return <Redirect href={session.user.role ? destination : getSignUpPath(destination)} />;
  return codeRecipient ? (
    <CodeStep email={codeRecipient} onBack={() => returnToAddressStep(codeRecipient)} />
  ) : (
    <AddressStep email={initialEmail} onSent={(email) => router.setParams({ email })} />
  );
}
