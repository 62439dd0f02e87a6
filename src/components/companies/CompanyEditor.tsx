import { type Company, companyRoutes } from '@shoal/core/contract/companies';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { UploadField } from '@/components/files/UploadField';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useIsUploading } from '@/hooks/files';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';
import { CurrencyField } from './CurrencyField';
import { WEEKDAYS } from './labels';
import { ZoneField } from './ZoneField';

export function CompanyEditor({ company, onClose }: { company: Company; onClose: () => void }): ReactElement {
  const update = useWrite(companyRoutes.update);
  const isUploading = useIsUploading();
  const { control, formState, submit } = useCheckedForm(companyRoutes.update.input, company);

  const save = submit(async (changes) => {
    await update(changes);
    toast('Company saved.');
    onClose();
  });

  return (
    <Sheet
      open
      title="Edit company"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={isUploading} onPress={save} />}
    >
      <TextField control={control} name="name" label="Company name" icon={Building} maxLength={100} />
      <UploadField control={control} name="logo_url" label="Logo" kind="image" />
      <ZoneField control={control} name="time_zone" hint="For new assignments and events." />
      <CurrencyField control={control} name="currency" hint="For new assignments." />
      <SelectField
        control={control}
        name="week_starts_on"
        label="First day of the week"
        icon={Calendar}
        options={WEEKDAYS}
        hint="Timesheets and weekly overtime follow it, in past weeks too."
      />
    </Sheet>
  );
}
