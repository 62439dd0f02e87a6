import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AddressStep } from '@/components/accounts/AddressStep';
import { CodeStep } from '@/components/accounts/CodeStep';
import { useSession } from '@/stores/session';

export default function SignIn(): ReactElement {
  const { session, destination } = useSession();
  const [address, setAddress] = useState({ email: '', hasCode: false });
  if (session) return <Redirect href={session.user.role ? destination : '/welcome'} />;
  return address.hasCode ? (
    <CodeStep email={address.email} onBack={() => setAddress({ ...address, hasCode: false })} />
  ) : (
    <AddressStep email={address.email} onSent={(email) => setAddress({ email, hasCode: true })} />
  );
}
