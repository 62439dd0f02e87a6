import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useWrite } from '@/hooks/writes';
import { JoinButton } from './JoinButton';
import { MembershipTerms } from './MembershipTerms';
import { PoolFacts } from './PoolFacts';

/** The pool page for a talent who is not a member. */
export function PoolPreview({ pool }: { pool: Pool }): ReactElement {
  const leave = useWrite(poolRoutes.leave);
  const isPending = pool.status === 'requested';
  return (
    <>
      <PoolFacts pool={pool} />
      {isPending && (
        <Banner
          icon={Hourglass}
          message={`${pool.company_name} has your request. The answer will come to your inbox.`}
        />
      )}
      {pool.status === 'removed' && (
        <Banner message={`You need approval from ${pool.company_name} to join this pool.`} />
      )}
      <MembershipTerms pool={pool} />
      <View className="md:self-start">
        {isPending ? (
          <Button label="Withdraw request" variant="secondary" onPress={() => leave({ id: pool.id })} />
        ) : (
          <JoinButton pool={pool} />
        )}
      </View>
    </>
  );
}
