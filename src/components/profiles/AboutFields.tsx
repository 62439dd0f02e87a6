import { EMPLOYMENT_STATUSES } from '@shoal/core/contract/profiles';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { NameField } from '@/components/accounts/NameField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { TextField } from '@/components/ui/TextField';
import type { ProfileForm } from '@/hooks/profiles';
import { CityField } from './CityField';
import { STATUS_LABELS } from './labels';

const STATUS_OPTIONS = EMPLOYMENT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

export function AboutFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  return (
    <>
      <NameField control={control} name="display_name" />
      <TextField
        control={control}
        name="headline"
        label="Headline (optional)"
        icon={Quote}
        placeholder="What you do, in one line"
      />
      <CityField control={control} name="city" label="Home city" />
      <ChoiceField
        control={control}
        name="employment_status"
        label="Employment status"
        options={STATUS_OPTIONS}
      />
    </>
  );
}
