import {
  importRoutes,
  type PoolImport,
  type PoolInvitation,
  poolInvitationRoutes,
} from '@shoal/core/contract/imports';
import type { Sent } from '@shoal/core/contract/route';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { useApi } from './api';
import { keys } from './reads';
import { useWrite } from './writes';

const POLL_INTERVAL_MS = 700;

export function useImport(id: string): UseQueryResult<PoolImport> {
  const api = useApi();
  return useQuery({
    queryKey: keys.read(importRoutes.get, { id }),
    queryFn: () => api.call(importRoutes.get, { id }),
    refetchInterval: ({ state }) => state.data?.status === 'running' && POLL_INTERVAL_MS,
    // The rows are personal data that the server deletes within hours, so the device does not store them.
    meta: { transient: true },
  });
}

/** Returns a function that writes an import from a response into the cache of `useImport`. */
export function useCacheImport(): (poolImport: PoolImport) => void {
  const cache = useQueryClient();
  return (poolImport) => {
    cache.setQueryData(keys.read(importRoutes.get, { id: poolImport.id }), poolImport);
    void cache.invalidateQueries({ queryKey: keys.all(importRoutes.list) });
  };
}

export function useUpdateImport(): UseMutationResult<PoolImport, Error, Sent<typeof importRoutes.update>> {
  const api = useApi();
  return useMutation({
    mutationFn: (input) => api.call(importRoutes.update, input),
    onSuccess: useCacheImport(),
  });
}

export function useDeclineInvitation({ company_name, decline_token }: PoolInvitation): () => Promise<void> {
  const declineInvitation = useWrite(poolInvitationRoutes.decline);
  return async () => {
    const isConfirmed = await confirm({
      title: `Decline ${company_name}?`,
      message: 'The details that it added are erased from Shoal, and it cannot invite you again.',
      confirmLabel: 'Decline and erase',
      destructive: true,
    });
    if (!isConfirmed) return;
    await declineInvitation({ token: decline_token });
    toast('Invitation declined.');
  };
}
