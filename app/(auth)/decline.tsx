import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Loadable } from '@/components/ui/Loadable';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';

/** Requires a button press, because mail scanners open every link. */
export default function Decline(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const query = useRead(poolInvitationRoutes.getSender, { token }, { enabled: !!token });
  const declineInvitation = useWrite(poolInvitationRoutes.decline);
  const [isDeclined, setIsDeclined] = useState(false);
  const companyName = query.data?.company_name;

  if (isDeclined)
    return (
      <AuthFrame
        title="Invitation declined"
        subtitle={`The details that ${companyName} added are erased, and it cannot invite you again.`}
      />
    );
  if (!token || isUnavailable(query.error)) {
    return (
      <AuthFrame title="This invitation has ended" subtitle="It was accepted, declined or withdrawn.">
        <Button label="Go to Shoal" variant="secondary" href="/" />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title="Decline this invitation?"
      subtitle={
        companyName &&
        `The details that ${companyName} added about you will be erased from Shoal, and you will get no more invitations from it.`
      }
    >
      <Loadable query={query}>
        {() => (
          <>
            <Button
              variant="danger"
              label="Decline and erase"
              onPress={() => declineInvitation({ token }).then(() => setIsDeclined(true))}
            />
            <Button variant="secondary" label="See the invitation" href="/invitations" />
          </>
        )}
      </Loadable>
    </AuthFrame>
  );
}
