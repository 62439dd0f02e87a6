import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AddressStep } from '@/components/accounts/AddressStep';
import { CodeStep } from '@/components/accounts/CodeStep';
import { clearCodeRequest, startCodeRequest, useCodeRequest } from '@/stores/code-request';
import { useSession } from '@/stores/session';

/** Only talent can join a pool, so a new user who came from an invite link skips the role choice. */
function getSignUpPath(destination: string): string {
  return destination.startsWith('/join/') ? '/onboarding' : '/welcome';
}

export default function SignIn(): ReactElement {
  const { session, destination } = useSession();
  const { recipient } = useCodeRequest();
  const [initialEmail, setInitialEmail] = useState('');

  function returnToAddressStep(email: string): void {
    setInitialEmail(email);
    clearCodeRequest();
  }

  if (session) return <Redirect href={session.user.role ? destination : getSignUpPath(destination)} />;
  return recipient ? (
    <CodeStep email={recipient} onBack={() => returnToAddressStep(recipient)} />
  ) : (
    <AddressStep email={initialEmail} onSent={startCodeRequest} />
  );
}
