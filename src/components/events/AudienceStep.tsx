import { LARGEST_RADIUS_KM } from '@shoal/core/rules/radius';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PoolField } from '@/components/pools/PoolField';
import { Banner } from '@/components/ui/Banner';
import { SliderField } from '@/components/ui/SliderField';
import { audienceFormSchema } from '@/lib/event-form';
import { ReachEstimate } from './ReachEstimate';
import type { StepProps } from './step-props';

export function AudienceStep({
  form: { control },
  isPublished,
}: StepProps & { isPublished: boolean }): ReactElement {
  const audience = audienceFormSchema.safeParse(useWatch({ control })).data;
  return (
    <>
      <PoolField
        control={control}
        name="pool_id"
        disabled={isPublished}
        hint={isPublished ? 'An event stays with the pool that it was published to.' : undefined}
      />
      <SliderField
        control={control}
        name="radius_km"
        label="Radius"
        min={1}
        max={LARGEST_RADIUS_KM}
        format={(km) => `${km} km`}
      />
      {audience && <ReachEstimate audience={audience} />}
      {isPublished && (
        <Banner message="Those who answered going or maybe are told of a change. Members who are newly inside the radius are invited." />
      )}
    </>
  );
}
