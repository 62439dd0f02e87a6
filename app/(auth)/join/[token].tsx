import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JoinByLink } from '@/components/pools/JoinByLink';

export default function JoinScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <JoinByLink token={token} />;
}
