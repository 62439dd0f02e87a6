import { poolRoutes } from '@shoal/core/contract/pools';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { PoolCard } from './PoolCard';
import { PoolEditor } from './PoolEditor';

export function CompanyPools(): ReactElement {
  const pools = usePages(poolRoutes.list, {});
  const [params] = useFilters('editor');
  const [isCreating, setIsCreating] = useState(params.editor === 'open');
  const openEditor = (): void => setIsCreating(true);
  return (
    <Screen
      title="Pools"
      body="list"
      actions={<Button label="New pool" icon={Plus} small onPress={openEditor} />}
    >
      <PagedList
        query={pools}
        keyOf={({ id }) => id}
        renderItem={(pool) => <PoolCard pool={pool} />}
        empty={
          <EmptyState
            icon={Users}
            title="No pools yet"
            message="A pool gathers the people whom you hire from. Its members see your jobs, events and news."
            action={{ label: 'Create a pool', onPress: openEditor }}
          />
        }
      />
      {isCreating && (
        <PoolEditor onClose={() => setIsCreating(false)} onSaved={(id) => router.push(`/pools/${id}`)} />
      )}
    </Screen>
  );
}
