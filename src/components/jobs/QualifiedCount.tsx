import { searchRoutes } from '@shoal/core/contract/search';
import type { Sent } from '@shoal/core/contract/route';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useRead } from '@/hooks/reads';
import { formatCount, plural } from '@/lib/format';

/** The number of members of `pool_ids` (of all pools, if it is empty) who meet every one of `skills`. */
export function QualifiedCount(requirements: Sent<typeof searchRoutes.count>): ReactElement | null {
  const { data } = useRead(searchRoutes.count, requirements, { keepPrevious: true });
  if (!data) return null;
  const { qualified, members } = data;
  const message = `${formatCount(qualified)} of ${plural(members, 'member')} ${qualified === 1 ? 'meets' : 'meet'} every skill.`;
  return (
    <Banner
      icon={UserCheck}
      tone={qualified > 0 ? 'good' : 'warn'}
      message={members > 0 ? message : 'There are no members to match yet.'}
    />
  );
}
