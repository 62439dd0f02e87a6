import { poolRoutes } from '@shoal/core/contract/pools';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Steps } from '@/components/ui/Steps';
import { useRead } from '@/hooks/reads';

export const SCREEN_TITLE = 'Import people';
const STEP_TITLES = {
  file: 'Choose a file',
  columns: 'Match the columns',
  review: 'Check the people',
};

export function StepHeading({ step }: { step: keyof typeof STEP_TITLES }): ReactElement {
  return <Steps steps={Object.values(STEP_TITLES)} current={Object.keys(STEP_TITLES).indexOf(step)} />;
}

interface Props {
  poolId: string | undefined;
  fileName?: string;
  body?: 'scroll' | 'list';
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ poolId = '', fileName, ...screen }: Props): ReactElement {
  const poolName = useRead(poolRoutes.get, { id: poolId }, { enabled: !!poolId }).data?.name;
  return (
    <Screen
      {...screen}
      title={SCREEN_TITLE}
      subtitle={[poolName, fileName].filter(Boolean).join(' · ')}
      back={`/pools/${poolId}`}
      width={screen.body === 'list' ? 'wide' : 'readable'}
    />
  );
}
