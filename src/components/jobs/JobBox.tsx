import { jobRoutes } from '@shoal/core/contract/jobs';
import type { JobStatus } from '@shoal/core/rules/stages';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { type ReactElement, useState } from 'react';
import type { InputProps } from '@/components/ui/bind-field';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PickerButton } from '@/components/ui/PickerButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePages, useRead } from '@/hooks/reads';
import { formatDateRange } from '@/lib/format';
import { describePlace, JOB_STATUS_PILLS, NEW_JOB_ACTION } from './labels';

interface Props extends InputProps<string | null> {
  /** Offers only the jobs with this status. */
  status?: JobStatus;
  placeholder?: string;
  clearable?: boolean;
}

export function JobChoices({
  status,
  value,
  onChange,
  onClose,
}: Pick<Props, 'status' | 'value' | 'onChange'> & { onClose: () => void }): ReactElement {
  const [q, setQ] = useState('');
  const jobs = usePages(jobRoutes.list, { status, q }, { keepPrevious: true });
  return (
    <PagedList
      flush
      query={jobs}
      keyOf={({ id }) => id}
      header={<SearchBox label="Search jobs" value={q} onChange={setQ} />}
      empty={
        q ? (
          <Text tone="muted">No job matches that.</Text>
        ) : (
          <EmptyState
            icon={Briefcase}
            title="No job to choose yet"
            action={{ ...NEW_JOB_ACTION, label: 'Write a job', onPress: onClose }}
          />
        )
      }
      renderItem={(job) => (
        <Row
          title={job.title}
          subtitle={`${describePlace(job)} · ${formatDateRange(job.start_date, job.end_date)}`}
          trailing={!status && <Pill {...JOB_STATUS_PILLS[job.status]} />}
          selected={job.id === value}
          onPress={() => onChange(job.id)}
        />
      )}
    />
  );
}

/** Chooses one of the company's jobs. The value is its id. */
export function JobBox({
  status,
  clearable,
  placeholder = 'Choose a job',
  value,
  onChange,
  ...field
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = useRead(jobRoutes.get, { id: value ?? '' }, { enabled: !!value });
  const title = chosen.data?.title ?? (chosen.error ? 'Unknown job' : 'Loading…');

  function choose(id: string | null): void {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <PickerButton
        {...field}
        icon={Briefcase}
        text={value ? title : undefined}
        placeholder={placeholder}
        onOpen={() => setOpen(true)}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      <Sheet open={open} title={field.label} scroll={false} onClose={() => setOpen(false)}>
        <JobChoices status={status} value={value} onChange={choose} onClose={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
