import type { Home } from '@shoal/core/contract/home';
import { jobRoutes } from '@shoal/core/contract/jobs';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';

interface FirstStep {
  key: keyof Home['first_steps'];
  title: string;
  subtitle: string;
  icon: LucideIcon;
  href: string;
}

/** The last step ranks the talent for `openJobId`, if there is one. */
function buildSteps(openJobId: string | undefined): FirstStep[] {
  return [
    {
      key: 'pool',
      title: 'Create a pool',
      subtitle: 'A place for the people you would hire again',
      icon: Users,
      href: '/pools?editor=open',
    },
    {
      key: 'members',
      title: 'Bring people in',
      subtitle: 'Import a spreadsheet, or let talent nearby join',
      icon: UserPlus,
      href: '/import',
    },
    {
      key: 'job',
      title: 'Publish a job',
      subtitle: 'Members who fit it well are told at once',
      icon: Briefcase,
      href: '/edit-job',
    },
    {
      key: 'hire',
      title: 'Make your first hire',
      subtitle: 'Pick from a ranked list, then approve their hours',
      icon: BadgeCheck,
      href: openJobId ? `/talent?job_id=${openJobId}` : '/talent',
    },
  ];
}

export function FirstSteps({ completedSteps }: { completedSteps: Home['first_steps'] }): ReactElement {
  const openJobs = useRead(jobRoutes.list, { status: 'open', limit: 1 }, { enabled: completedSteps.job });
  const steps = buildSteps(openJobs.data?.items[0]?.id);
  const completedCount = steps.filter(({ key }) => completedSteps[key]).length;
  return (
    <Section title="First steps">
      <Card className="gap-0 p-2">
        <View className="flex-row items-center gap-3 p-2">
          <Text variant="label">{`${completedCount} of ${steps.length} done`}</Text>
          <ProgressBar label="First steps" value={completedCount} max={steps.length} className="flex-1" />
        </View>
        {steps.map(({ key, icon, ...step }) =>
          completedSteps[key] ? (
            <Row
              key={key}
              title={step.title}
              leading={<IconTile icon={Check} tone="good" />}
              trailing={<Pill tone="good" label="Done" />}
            />
          ) : (
            <Row key={key} {...step} leading={<IconTile icon={icon} />} />
          ),
        )}
      </Card>
    </Section>
  );
}
