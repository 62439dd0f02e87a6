import { type JobFilters, jobRoutes } from '@shoal/core/contract/jobs';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { useRead } from '@/hooks/reads';
import { JobCard } from './JobCard';

interface Props {
  title: string;
  filters?: Pick<JobFilters, 'pool_id'>;
  limit: number;
  empty: ReactNode;
}

/** The first `limit` open jobs, with a link to the full list. */
export function JobsSection({ title, filters, limit, empty }: Props): ReactElement {
  const jobs = useRead(jobRoutes.list, { ...filters, status: 'open', exclude_decided: true, limit });
  const listLink = { label: 'All jobs', href: { pathname: '/jobs', params: filters } };
  return (
    <Section title={title} action={jobs.data?.items.length ? listLink : undefined}>
      <Loadable query={jobs}>
        {({ items }) =>
          items.length === 0 ? <Card>{empty}</Card> : items.map((job) => <JobCard key={job.id} job={job} />)
        }
      </Loadable>
    </Section>
  );
}
