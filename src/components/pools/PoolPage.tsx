import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import type { MemberStatus } from '@shoal/core/rules/membership';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Option } from '@/components/ui/bind-field';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { MemberList } from './MemberList';
import { MemberPoolActions, StaffPoolActions } from './PoolActions';
import { PoolOverview } from './PoolOverview';
import { PoolPreview } from './PoolPreview';

type Tab = 'overview' | MemberStatus;

function buildTabs(pool: Pool, isTalent: boolean): (Option<Tab> & { count?: number })[] {
  const commonTabs: Option<Tab>[] = [
    { value: 'overview', label: 'Overview' },
    { value: 'member', label: 'Members' },
  ];
  if (isTalent) return commonTabs;
  return [
    ...commonTabs,
    { value: 'requested', label: 'Requests', count: pool.request_count ?? 0 },
    ...(pool.invited_count ? [{ value: 'invited' as const, label: 'Invited' }] : []),
    { value: 'removed', label: 'Removed' },
  ];
}

function PoolTabs({ pool, isTalent }: { pool: Pool; isTalent: boolean }): ReactElement {
  const tabParam = useLocalSearchParams<{ tab?: string }>().tab;
  const tabs = buildTabs(pool, isTalent);
  const tab = tabs.find(({ value }) => value === tabParam)?.value ?? 'overview';
  return (
    <>
      <Segments
        label="Parts of the pool"
        options={tabs}
        value={tab}
        onChange={(next) => router.setParams({ tab: next, name: undefined })}
      />
      {tab === 'overview' ? <PoolOverview pool={pool} /> : <MemberList key={tab} pool={pool} status={tab} />}
    </>
  );
}

export function PoolPage({ id }: { id: string }): ReactElement {
  const query = useRead(poolRoutes.get, { id });
  const isTalent = useUser().role === 'talent';
  const hasAccess = !isTalent || query.data?.status === 'member';
  const Actions = isTalent ? MemberPoolActions : StaffPoolActions;
  return (
    <Screen
      title={query.data?.name ?? 'Pool'}
      subtitle={isTalent ? query.data?.company_name : undefined}
      back="/pools"
      width="wide"
      body={hasAccess ? 'fixed' : 'scroll'}
      actions={hasAccess && query.data && <Actions pool={query.data} />}
    >
      <LoadableRecord query={query}>
        {(pool) => (hasAccess ? <PoolTabs pool={pool} isTalent={isTalent} /> : <PoolPreview pool={pool} />)}
      </LoadableRecord>
    </Screen>
  );
}
