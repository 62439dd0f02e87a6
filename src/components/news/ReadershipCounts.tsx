import { newsRoutes } from '@shoal/core/contract/news';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { useRead } from '@/hooks/reads';
import { formatCount } from '@/lib/format';

// A background task sends the notices, so `reached` changes after the publish request returns.
const POLL_INTERVAL_MS = 5000;

export function ReadershipCounts({ id }: { id: string }): ReactElement {
  const { data } = useRead(newsRoutes.readership, { id }, { refetchInterval: POLL_INTERVAL_MS });
  return (
    <View className="flex-row flex-wrap gap-2">
      <Figure icon={Send} label="Reached" value={data ? formatCount(data.reached) : '–'} />
      <Figure icon={Eye} tone="good" label="Read it" value={data ? formatCount(data.read) : '–'} />
    </View>
  );
}
