import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';
import { getJoinLabel, formatJoinResult } from './labels';

export function JoinButton({ pool, small }: { pool: Pool; small?: boolean }): ReactElement {
  const join = useWrite(poolRoutes.join);
  const label = getJoinLabel(pool);

  async function joinPool(): Promise<void> {
    const { status } = await join({ id: pool.id });
    toast(formatJoinResult(pool, status));
  }

  return (
    <Button
      label={label}
      aria-label={small ? `${label} ${pool.name}` : label}
      variant={small && !pool.is_open ? 'secondary' : 'primary'}
      small={small}
      onPress={joinPool}
    />
  );
}
