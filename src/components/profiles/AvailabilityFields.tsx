import { MAX_HOURS_PER_WEEK } from '@shoal/core/contract/profiles';
import { FIT_POINTS } from '@shoal/core/rules/fit';
import type { ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { SliderField } from '@/components/ui/SliderField';
import { ToggleField } from '@/components/ui/ToggleField';
import type { ProfileForm } from '@/hooks/profiles';
import { formatHours } from '@/lib/format';

export function AvailabilityFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  return (
    <>
      <DateField
        control={control}
        name="available_from"
        label="Available from"
        hint={`Being free by a job's start adds ${FIT_POINTS.availability} points to your fit.`}
        clearable
      />
      <SliderField
        control={control}
        name="hours_per_week"
        label="Hours a week"
        max={MAX_HOURS_PER_WEEK}
        format={formatHours}
      />
      <ToggleField
        control={control}
        name="remote_ok"
        label="Open to remote work"
        hint="Remote jobs then fit you wherever they are."
      />
    </>
  );
}
