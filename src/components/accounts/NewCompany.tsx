import { companyRoutes } from '@shoal/core/contract/companies';
import { isTimeZone } from '@shoal/core/rules/dates';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { CurrencyField } from '@/components/companies/CurrencyField';
import { ZoneField } from '@/components/companies/ZoneField';
import { AuthFrame } from '@/components/shell/AuthFrame';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useRefreshUser } from '@/hooks/accounts';
import { useCheckedForm } from '@/hooks/form';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { useWrite } from '@/hooks/writes';
import { getDeviceCurrency } from '@/lib/device-currency';
import { goBack } from '@/lib/go-back';
import { deviceZone } from '@/lib/today';
import { NameField } from './NameField';

export function NewCompany(): ReactElement {
  const createCompany = useWrite(companyRoutes.create);
  const refreshUser = useRefreshUser();
  const { control, formState, submit } = useCheckedForm(companyRoutes.create.input, {
    name: '',
    display_name: '',
    time_zone: isTimeZone(deviceZone()) ? deviceZone() : 'UTC',
    currency: getDeviceCurrency(deviceZone()),
  });
  const releaseGuard = useLeaveGuard(formState.isDirty);
  const submitCompany = submit(async (values) => {
    await createCompany(values);
    releaseGuard();
    await refreshUser();
  });
  return (
    <AuthFrame
      title="Set up your company"
      subtitle="You will be its admin, and can invite recruiters."
      footer={
        <>
          <Button label="Create company" onPress={submitCompany} />
          <Button variant="ghost" small label="Back" onPress={() => goBack('/welcome')} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label="Company name"
        icon={Building}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <NameField control={control} name="display_name" />
      <ZoneField control={control} name="time_zone" />
      <CurrencyField
        control={control}
        name="currency"
        hint="New assignments start with this zone and currency."
      />
    </AuthFrame>
  );
}
