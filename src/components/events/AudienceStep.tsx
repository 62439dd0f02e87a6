import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PoolField } from '@/components/pools/PoolField';
import { Banner } from '@/components/ui/Banner';
import { audienceFormSchema } from '@/lib/events/form';
import { RadiusField } from './RadiusField';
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
      <RadiusField control={control} name="radius_km" label="Radius in km" />
      {audience && <ReachEstimate audience={audience} />}
      {isPublished && (
        <Banner message="Those who answered going or maybe are told of a change. Members who are newly inside the radius are invited." />
      )}
    </>
  );
}
