import type { ReactElement } from 'react';
import { usePoolOptions } from '@/components/pools/PoolField';
import { Chip } from '@/components/ui/Chip';

export function PoolChip({ id, onRemove }: { id: string; onRemove: () => void }): ReactElement {
  const pool = usePoolOptions().find(({ value }) => value === id);
  return <Chip selected label={pool?.label ?? 'One pool'} onRemove={onRemove} />;
}
