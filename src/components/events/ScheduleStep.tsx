import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ZoneField } from '@/components/companies/ZoneField';
import { DateBox, DateField } from '@/components/ui/DateField';
import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { today } from '@/lib/today';
import type { StepProps } from './step-props';

export function ScheduleStep({ form }: StepProps): ReactElement {
  const { control } = form;
  const {
    field: { value: startDate, onChange: setStartDate },
    fieldState,
  } = useController({ control, name: 'start_date' });

  function changeStartDate(day: string | null): void {
    // For a single-day event, `end_date` follows `start_date`.
    if (form.getValues('end_date') === startDate) form.setValue('end_date', day ?? '');
    setStartDate(day ?? '');
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Open evening at the yard"
        maxLength={120}
      />
      <TextField
        control={control}
        name="description"
        label="What to expect (optional)"
        multiline
        maxLength={4000}
      />
      <View className="flex-row items-start gap-2">
        <DateBox
          label="Start date"
          value={startDate}
          onChange={changeStartDate}
          error={fieldState.error?.message}
          className="flex-[5]"
        />
        <TimeField control={control} name="start_time" label="Start time" className="flex-[4]" />
      </View>
      <View className="flex-row items-start gap-2">
        <DateField
          control={control}
          name="end_date"
          label="End date"
          min={startDate || undefined}
          className="flex-[5]"
        />
        <TimeField control={control} name="end_time" label="End time" className="flex-[4]" />
      </View>
      {!!startDate && startDate < today() && <Banner tone="warn" message="The start date has passed." />}
      <ZoneField control={control} name="time_zone" hint="The times above are those at the venue." />
    </>
  );
}
