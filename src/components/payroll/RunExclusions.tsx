import type { RunPreview } from '@shoal/core/contract/payroll';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate, formatEntryCount, plural } from '@/lib/format';

const VARIANTS = {
  undecided: {
    title: 'Waiting for a decision',
    problem: 'entries that wait for a decision',
    formatItemCount: formatEntryCount,
    getHref: (assignmentId: string) => `/approvals?assignment=${assignmentId}`,
    action: { label: 'Go to approvals', href: '/approvals' },
  },
  missing: {
    title: 'Missing time',
    problem: 'a week with no hours submitted',
    formatItemCount: (weekCount: number) => plural(weekCount, 'week'),
    getHref: (assignmentId: string) => `/assignments/${assignmentId}`,
    action: { label: 'Nudge people about last week', href: '/approvals?missing=open' },
  },
};

interface Props {
  preview: RunPreview;
  variant: keyof typeof VARIANTS;
}

/** A warning about work that the previewed run excludes, with a sheet that lists the assignments. */
export function RunExclusions({ preview, variant }: Props): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const { title, problem, formatItemCount, getHref, action } = VARIANTS[variant];
  const { assignment_count, items } = preview[variant];
  if (assignment_count === 0) return null;
  return (
    <>
      <Banner
        tone="warn"
        message={`${plural(assignment_count, 'assignment has', 'assignments have')} ${problem}.`}
        action={{ label: 'See who', onPress: () => setIsOpen(true) }}
      />
      <Sheet
        open={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={<Button variant="secondary" {...action} />}
      >
        <Text variant="small">
          This run leaves them out. Once approved, their work goes into the next run.
        </Text>
        <View className="-mx-2">
          {items.map((item) => (
            <Row
              key={item.assignment_id}
              title={item.talent_name}
              subtitle={`${formatItemCount(item.count)} from ${formatDate(item.earliest_date, 'short')} · ${item.job_title}`}
              leading={<Avatar name={item.talent_name} />}
              href={getHref(item.assignment_id)}
            />
          ))}
        </View>
        {assignment_count > items.length && (
          <Text variant="small">And {formatCount(assignment_count - items.length)} more.</Text>
        )}
      </Sheet>
    </>
  );
}
