import type { JobDetail } from '@shoal/core/contract/jobs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { APPLICATION_STATUS_PILLS } from '@/components/applications/labels';
import { MessageButton } from '@/components/messages/MessageButton';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatRelative } from '@/lib/format';
import { FitBreakdown } from './FitBreakdown';
import { JobFunnel } from './JobFunnel';
import { JobOverview } from './JobOverview';
import { JOB_STATUS_PILLS } from './labels';
import { QualifiedCount } from './QualifiedCount';

function JobStatusSummary({ job }: { job: JobDetail }): ReactElement {
  if (job.fit && job.status !== 'open') {
    return (
      <Banner
        tone="neutral"
        message={job.status === 'filled' ? 'This job has been filled.' : 'This job is not open.'}
      />
    );
  }
  if (job.application === 'offered') {
    const { tone, icon } = APPLICATION_STATUS_PILLS.offered;
    return <Banner tone={tone} icon={icon} message={`${job.company_name} offers you this job.`} />;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Pill {...JOB_STATUS_PILLS[job.status]} />
      <Text variant="small" className="shrink">
        {job.published_at
          ? `Published ${formatRelative(job.published_at)}`
          : 'Members see it once you publish it'}
      </Text>
    </View>
  );
}

/** The job screen's body. The response has `fit` for talent and `funnel` for staff. */
export function JobView({ job }: { job: JobDetail }): ReactElement {
  const { funnel, contact, skills } = job;
  // A hired entry keeps its score from the hire, which the current `job.fit` can contradict.
  const fit = job.application === 'hired' ? undefined : job.fit;
  return (
    <>
      <JobStatusSummary job={job} />
      <JobOverview job={job} />
      {fit && <FitBreakdown fit={fit} />}
      {fit && job.status === 'open' && (fit.missing.length > 0 || fit.availability !== 'in_time') && (
        <Banner
          tone="neutral"
          message="Are your skills and dates up to date?"
          action={{ label: 'Edit profile', href: '/edit-profile' }}
        />
      )}
      {funnel && job.status !== 'draft' && <JobFunnel job={job} funnel={funnel} />}
      {funnel && skills.length > 0 && (
        <Section title="Required skills">
          <View className="flex-row flex-wrap gap-2">
            {skills.map(({ name, min_level }) => (
              <Pill key={name} tone="accent" label={`${name} · level ${min_level}`} />
            ))}
          </View>
          <QualifiedCount skills={skills} pool_ids={job.pool_ids} />
        </Section>
      )}
      {job.description !== '' && (
        <Section title="About the job">
          <Text tone="soft" selectable>
            {job.description}
          </Text>
        </Section>
      )}
      {contact && (
        <Section title="Contact">
          <Card className="py-2 pl-2">
            <Row
              leading={<Avatar name={contact.name} />}
              title={contact.name}
              subtitle={job.company_name}
              actions={<MessageButton small userId={contact.id} name={contact.name} />}
            />
          </Card>
        </Section>
      )}
    </>
  );
}
