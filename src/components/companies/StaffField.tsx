import { companyRoutes } from '@shoal/core/contract/companies';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { bindField, type PresetInputProps } from '@/components/ui/bind-field';
import { FailedField } from '@/components/ui/FailedField';
import { SelectBox } from '@/components/ui/SelectField';
import { useAllPages } from '@/hooks/reads';

interface Props extends PresetInputProps<string> {
  /** The id of a colleague who is not on offer. */
  except?: string;
}

function StaffBox({ label = 'Approver', except, ...input }: Props): ReactElement {
  const staffQuery = useAllPages(companyRoutes.staff, {});
  if (staffQuery.isLoadingError) return <FailedField label={label} onRetry={() => staffQuery.refetch()} />;
  const options = (staffQuery.data ?? [])
    .filter(({ id }) => id !== except)
    .map(({ id, display_name }) => ({ value: id, label: display_name }));
  return (
    <SelectBox
      {...input}
      label={label}
      icon={UserCheck}
      placeholder={staffQuery.data ? 'Choose a colleague' : 'Loading…'}
      options={options}
    />
  );
}

export const StaffField = bindField(StaffBox);
