import type { Assignment } from '@shoal/core/contract/assignments';
import { reportRoutes } from '@shoal/core/contract/reports';
import type { ReactElement } from 'react';
import { Loadable } from '@/components/ui/Loadable';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRead } from '@/hooks/reads';
import { ReportTotals } from './PayTotals';

export function AssignmentTotals({ assignment }: { assignment: Assignment }): ReactElement {
  const { id, start_date: from, end_date: to } = assignment;
  const query = useRead(reportRoutes.summary, { assignment_id: id, from, to });
  return (
    <Section
      title="Approved so far"
      action={{ label: 'Open report', href: { pathname: '/reports', params: { assignment: id, from, to } } }}
    >
      <Loadable query={query} skeleton={<Skeleton rows={1} />}>
        {(summary) => <ReportTotals summary={summary} approvalsHref={`/approvals?assignment=${id}`} />}
      </Loadable>
    </Section>
  );
}
