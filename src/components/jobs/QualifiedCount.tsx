import type { Reply } from '@shoal/core/contract/route';
import { searchRoutes } from '@shoal/core/contract/search';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { JobValues } from '@/hooks/jobs';
import { useRead } from '@/hooks/reads';
import { formatCount, formatPersonCount } from '@/lib/format';

function formatQualifiedCount(
  { qualified, members }: Reply<typeof searchRoutes.count>,
  skillCount: number,
): string {
  if (members === 0) return 'There is nobody to match yet.';
  if (skillCount === 0) return `${formatPersonCount(members)}. Add skills to see who has them.`;
  return `${formatCount(qualified)} of ${formatPersonCount(members)} ${qualified === 1 ? 'meets' : 'meet'} every skill.`;
}

/** The number of members and invitees of `pool_ids` (of all pools, if it is empty) who meet every one of `skills`. */
export function QualifiedCount({ skills, pool_ids }: Pick<JobValues, 'skills' | 'pool_ids'>): ReactElement {
  const { data, isError, refetch } = useRead(
    searchRoutes.count,
    { skills, pool_ids },
    { keepPrevious: true },
  );
  if (isError && !data) {
    return (
      <Banner
        tone="warn"
        message="The matches could not be counted."
        action={{ label: 'Count again', onPress: () => refetch() }}
      />
    );
  }
  if (!data) return <Banner icon={UserCheck} tone="neutral" message="Counting matches…" />;
  return (
    <Banner
      icon={UserCheck}
      tone={data.qualified > 0 ? 'good' : 'warn'}
      message={formatQualifiedCount(data, skills.length)}
    />
  );
}
