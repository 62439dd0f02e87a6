import { type Company, companyRoutes } from '@shoal/core/contract/companies';
import type { Job } from '@shoal/core/contract/jobs';
import { type PipelineEntry, pipelineRoutes } from '@shoal/core/contract/pipeline';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { OverlapWarning } from '@/components/assignments/OverlapWarning';
import { CurrencyField } from '@/components/companies/CurrencyField';
import { StaffField } from '@/components/companies/StaffField';
import { ZoneField } from '@/components/companies/ZoneField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Loadable } from '@/components/ui/Loadable';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatNameOrCount } from '@/lib/format';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';

interface Props {
  job: Job;
  crew: PipelineEntry[];
  onHired: () => void;
  onClose: () => void;
}

interface TermsProps extends Props {
  company: Company;
  warning: ReactNode;
}

function TermsSheet({ job, crew, company, warning, onHired, onClose }: TermsProps): ReactElement {
  const hireCrew = useWrite(pipelineRoutes.hireMany);
  const { control, formState, submit } = useCheckedForm(pipelineRoutes.hireMany.input, {
    id: job.id,
    entry_ids: crew.map(({ id }) => id),
    start_date: job.start_date,
    end_date: job.end_date ?? '',
    hourly_rate: '',
    currency: company.currency,
    approver_id: useUser().id,
    time_zone: company.time_zone,
  });
  const [startDate, endDate] = useWatch({ control, name: ['start_date', 'end_date'] });

  const createAssignments = submit(async (terms) => {
    const assignmentIds = (await hireCrew(terms)).assignment_ids;
    const href =
      assignmentIds.length > 1 ? `/assignments?job_id=${job.id}` : `/assignments/${assignmentIds[0]}`;
    onHired();
    onClose();
    toast(`You hired ${formatNameOrCount(crew)}.`, {
      tone: 'good',
      action: { label: 'View', onPress: () => router.push(href) },
    });
  });

  return (
    <Sheet
      open
      title={`Hire ${formatNameOrCount(crew)}`}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={crew.length === 1 ? 'Create assignment' : 'Create assignments'}
          onPress={createAssignments}
        />
      }
    >
      {warning}
      {crew.length > 1 && (
        <Text variant="small" numberOfLines={4}>
          {`The same terms for each: ${crew.map(({ talent_name }) => talent_name).join(', ')}.`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <DateField control={control} name="start_date" label="Start date" className="min-w-40 flex-1" />
        <DateField
          control={control}
          name="end_date"
          label="End date"
          min={startDate}
          className="min-w-40 flex-1"
        />
      </View>
      <OverlapWarning
        talentIds={crew.map(({ talent_id }) => talent_id)}
        startDate={startDate}
        endDate={endDate}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <TextField
          control={control}
          name="hourly_rate"
          label="Hourly rate"
          icon={Banknote}
          inputMode="decimal"
          className="min-w-40 flex-1"
        />
        <CurrencyField control={control} name="currency" className="min-w-40 flex-1" />
      </View>
      <StaffField
        control={control}
        name="approver_id"
        hint="Decides the time and expenses. Admins can too."
      />
      <ZoneField control={control} name="time_zone" hint="Where the work is done." />
    </Sheet>
  );
}

/** The assignment creator, for one person or for a crew on the same terms. */
export function HireSheet(props: Props): ReactElement {
  const company = useRead(companyRoutes.get, {});
  const hireableCards = props.crew.filter((card) => card.has_account);
  const invitedCards = props.crew.filter((card) => !card.has_account);
  const warning = invitedCards.length > 0 && (
    <Banner
      tone="warn"
      message={`${formatNameOrCount(invitedCards)} cannot be hired until they accept your invitation. If the e-mail is lost, they can sign in to Shoal with that address and accept there.`}
    />
  );
  if (company.data && hireableCards.length > 0)
    return <TermsSheet {...props} crew={hireableCards} company={company.data} warning={warning} />;
  return (
    <Sheet open title={`Hire ${formatNameOrCount(props.crew)}`} onClose={props.onClose}>
      <Loadable query={company}>{() => warning}</Loadable>
    </Sheet>
  );
}
