import { applicationRoutes } from '@shoal/core/contract/applications';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useRead } from '@/hooks/reads';
import { APPLICATION_STATUS_PILLS } from './labels';

export function OpenOffers(): ReactElement {
  const { data } = useRead(applicationRoutes.list, { offers: true, limit: 2 });
  const { tone, icon } = APPLICATION_STATUS_PILLS.offered;
  return (
    <>
      {data?.items.map(({ id, job_id, job, company_name }) => (
        <Banner
          key={id}
          tone={tone}
          icon={icon}
          message={`${company_name} has made you an offer: ${job.title}.`}
          action={{ label: 'See the job', href: `/jobs/${job_id}` }}
        />
      ))}
    </>
  );
}
