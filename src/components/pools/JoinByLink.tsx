import { poolRoutes, type PublicPool } from '@shoal/core/contract/pools';
import { isStaff } from '@shoal/core/rules/access';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Loadable } from '@/components/ui/Loadable';
import { useRead } from '@/hooks/reads';
import { useBusyPress } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { rememberDestination, useSession } from '@/stores/session';
import { toast } from '@/stores/toast';
import { getJoinLabel, formatJoinResult } from './labels';
import { MembershipTerms } from './MembershipTerms';

function LinkButton({ pool, token }: { pool: PublicPool; token: string }): ReactElement {
  const isTalent = useSession(({ session }) => session?.user.role === 'talent');
  const joinPath = `/join/${token}`;
  const isBackFromSignUp = useSession(({ destination }) => destination === joinPath) && isTalent;
  const join = useWrite(poolRoutes.joinByLink);

  const [busy, press] = useBusyPress(async () => {
    rememberDestination(isTalent ? '/' : joinPath);
    if (!isTalent) return router.replace('/sign-in');
    const { status } = await join({ token });
    toast(formatJoinResult(pool, status));
    router.replace(`/pools/${pool.id}`);
  });

  // The user pressed the button before sign-up, so the join resumes automatically.
  const resumeJoin = useEffectEvent(() => press());
  useEffect(() => {
    if (isBackFromSignUp) resumeJoin();
  }, [isBackFromSignUp]);

  return <Button label={getJoinLabel(pool)} busy={busy} onPress={press} />;
}

const homeButton = <Button label="Go to Shoal" variant="secondary" href="/" />;

export function JoinByLink({ token }: { token: string }): ReactElement {
  const query = useRead(poolRoutes.getByLink, { token });
  const isEmployer = useSession(({ session }) => isStaff(session?.user.role));
  const pool = query.data;

  if (isUnavailable(query.error)) {
    return (
      <AuthFrame
        title="This link no longer works"
        subtitle="Ask the company for a new one, or look for its pool in Shoal."
        footer={homeButton}
      />
    );
  }
  return (
    <AuthFrame
      title={pool?.name ?? 'Join a pool'}
      subtitle={pool && `${pool.company_name} invites you to its talent pool in ${pool.city}.`}
      footer={isEmployer ? homeButton : pool && <LinkButton pool={pool} token={token} />}
    >
      <Loadable query={query}>{(data) => <MembershipTerms pool={data} />}</Loadable>
      {isEmployer && <Banner message="You are signed in as an employer. Only talent can join a pool." />}
    </AuthFrame>
  );
}
