import { companyRoutes } from '@shoal/core/contract/companies';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { bindField, type PresetInputProps } from '@/components/ui/bind-field';
import { SelectBox } from '@/components/ui/SelectField';
import { useWholeList } from '@/hooks/reads';

interface Props extends PresetInputProps<string> {
  /** The id of a colleague who is not on offer. */
  except?: string;
}

function StaffBox({ label = 'Approver', except, ...input }: Props): ReactElement {
  const options = useWholeList(companyRoutes.staff, {})
    .filter(({ id }) => id !== except)
    .map(({ id, display_name }) => ({ value: id, label: display_name }));
  return (
    <SelectBox {...input} label={label} icon={UserCheck} placeholder="Choose a colleague" options={options} />
  );
}

export const StaffField = bindField(StaffBox);
