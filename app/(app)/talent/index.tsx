import type { ReactNode } from 'react';
import { PoolHealth } from '@/components/search/PoolHealth';
import { useLayout } from '@/hooks/ui/layout';

/** In a narrow window this pane is hidden, so it is not mounted and sends no request. */
export default function TalentIndex(): ReactNode {
  return useLayout().isWide && <PoolHealth />;
}
