import { type ReportLine, reportRoutes } from '@shoal/core/contract/reports';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement, ReactNode } from 'react';
import { PayLineTable } from '@/components/reports/PayLineTable';
import { ReportExportButtons } from '@/components/reports/ReportExportButtons';
import { ReportFilters } from '@/components/reports/ReportFilters';
import { ReportOverview } from '@/components/reports/ReportOverview';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { usePages, useRead } from '@/hooks/reads';
import { type ReportFilterState, useReportFilter } from '@/hooks/reports';
import { useLayout } from '@/hooks/ui/layout';
import { combineReads } from '@/lib/combine-reads';
import { formatDateRange, formatHours } from '@/lib/format';
import { isNonZero } from '@/lib/pay-format';

function renderSubmittedHours({ submitted_hours }: ReportLine): ReactNode {
  return (
    isNonZero(submitted_hours) && <Pill tone="info" label={`${formatHours(submitted_hours)} submitted`} />
  );
}

function EmptyReport({ filter, setParams }: ReportFilterState): ReactElement {
  const isFiltered = !!(filter.job_id ?? filter.name ?? filter.assignment_id);
  const clearFilters = (): void => setParams({ job: null, name: null, assignment: null });
  return (
    <EmptyState
      icon={ChartColumn}
      title="Nothing to report"
      message={
        isFiltered
          ? 'No hours or expenses match these filters in this period.'
          : 'Approved hours and expenses in this period will show here.'
      }
      action={
        isFiltered
          ? { label: 'Clear filters', onPress: clearFilters }
          : { label: 'Go to approvals', href: '/approvals' }
      }
    />
  );
}

export default function Reports(): ReactElement {
  const { isPhone } = useLayout();
  const filterState = useReportFilter();
  const { filter, dateErrors } = filterState;
  const isRangeValid = !dateErrors.from && !dateErrors.to;
  const summary = useRead(reportRoutes.summary, filter, { enabled: isRangeValid });
  const lines = usePages(reportRoutes.lines, filter, { enabled: isRangeValid });
  const query = combineReads(summary, lines);
  const hasLines = !!query.data?.length;
  const exportButtons = hasLines && <ReportExportButtons filter={filter} />;
  return (
    <Screen
      title="Reports"
      subtitle={isRangeValid ? formatDateRange(filter.from, filter.to) : 'Choose the first and last day'}
      width="wide"
      body="list"
      actions={!isPhone && exportButtons}
      footer={isPhone && exportButtons}
    >
      <PayLineTable
        label="Report by assignment"
        query={isRangeValid ? query : { ...query, data: [] }}
        getKey={(line) => line.assignment_id}
        renderPill={renderSubmittedHours}
        header={
          <>
            <ReportFilters {...filterState} />
            {hasLines && summary.data && <ReportOverview summary={summary.data} />}
          </>
        }
        empty={isRangeValid && <EmptyReport {...filterState} />}
      />
    </Screen>
  );
}
