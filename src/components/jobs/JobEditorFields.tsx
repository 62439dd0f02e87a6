import Briefcase from 'lucide-react-native/icons/briefcase';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StaffField } from '@/components/companies/StaffField';
import { PoolsField } from '@/components/pools/PoolField';
import { CityField } from '@/components/profiles/CityField';
import { RequiredSkillsField } from '@/components/profiles/SkillsField';
import { DateField } from '@/components/ui/DateField';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { ToggleField } from '@/components/ui/ToggleField';
import type { JobForm } from '@/hooks/jobs';
import { QualifiedCount } from './QualifiedCount';

type Props = Pick<JobForm, 'control'>;

export function DescriptionFields({ control }: Props): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        icon={Briefcase}
        placeholder="Hull welder"
        maxLength={120}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="The tasks, the shifts, the pay, and what you provide"
        multiline
        numberOfLines={7}
        maxLength={10_000}
      />
      <StaffField
        control={control}
        name="contact_id"
        label="Contact"
        hint="Answers questions about the job, and is told of each applicant."
      />
    </>
  );
}

export function LocationAndDateFields({ control }: Props): ReactElement {
  const startDate = useWatch({ control, name: 'start_date' });
  return (
    <>
      <CityField control={control} name="city" label="City" />
      <ToggleField
        control={control}
        name="remote"
        label="Remote"
        hint="It can be done from another city too."
      />
      <View className="gap-4 md:flex-row">
        <DateField control={control} name="start_date" label="Start date" className="md:flex-1" />
        <DateField
          control={control}
          name="end_date"
          label="End date"
          hint="Optional"
          min={startDate}
          clearable
          className="md:flex-1"
        />
        <NumberField control={control} name="openings" label="Openings" icon={UserPlus} className="md:w-36" />
      </View>
    </>
  );
}

export function RequirementFields({ control }: Props): ReactElement {
  const [skills, pool_ids] = useWatch({ control, name: ['skills', 'pool_ids'] });
  return (
    <>
      <PoolsField control={control} name="pool_ids" hint="Only their members see the job." />
      <QualifiedCount skills={skills} pool_ids={pool_ids} />
      <RequiredSkillsField
        control={control}
        name="skills"
        countsDraft
        label="Required skills"
        hint="Skills put people in order. They never rule anyone out."
      />
    </>
  );
}
