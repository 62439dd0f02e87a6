import type { Pool } from '@shoal/core/contract/pools';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { formatCount, plural } from '@/lib/format';

export function PoolFacts({ pool }: { pool: Pool }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <Fact icon={MapPin}>{pool.city}</Fact>
      <Fact icon={Users}>{plural(pool.member_count, 'member')}</Fact>
      {!!pool.invited_count && <Fact icon={MailOpen}>{`${formatCount(pool.invited_count)} invited`}</Fact>}
      <Fact icon={pool.is_open ? LockOpen : Lock}>{pool.is_open ? 'Open' : 'Closed'}</Fact>
    </View>
  );
}
