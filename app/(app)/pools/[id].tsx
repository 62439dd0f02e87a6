import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PoolPage } from '@/components/pools/PoolPage';

export default function PoolScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PoolPage key={id} id={id} />;
}
