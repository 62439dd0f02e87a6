import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { Steps } from '@/components/ui/Steps';
import { useCheckedForm } from '@/hooks/form';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { type Step, useSteps } from '@/hooks/ui/steps';
import { useWrite } from '@/hooks/writes';
import { type EventFormValues, eventFormSchema } from '@/lib/events/form';
import { getMonth } from '@/lib/events/months';
import { toast } from '@/stores/toast';
import { AudienceStep } from './AudienceStep';
import { ScheduleStep } from './ScheduleStep';
import { VenueStep } from './VenueStep';

const STEPS: Step<EventFormValues>[] = [
  {
    title: 'What and when',
    fields: ['title', 'description', 'start_date', 'start_time', 'end_date', 'end_time', 'time_zone'],
  },
  { title: 'Where', fields: ['venue', 'city', 'lat', 'lng'] },
  { title: 'Who is invited', fields: ['pool_id', 'radius_km'] },
];

export function EventEditor({
  event,
  defaultValues,
}: {
  event?: PoolEvent;
  defaultValues: EventFormValues;
}): ReactElement {
  const form = useCheckedForm(eventFormSchema, defaultValues);
  const stepper = useSteps(form, STEPS);
  const { stepIndex, isLastStep } = stepper;
  const releaseLeaveGuard = useLeaveGuard(form.formState.isDirty);
  const createEvent = useWrite(eventRoutes.create);
  const updateEvent = useWrite(eventRoutes.update);
  // The revision that `defaultValues` came from. A refetch must not replace it, or a conflict would go undetected.
  const [revision] = useState(event?.revision);

  const saveEvent = form.submit(async (fields) => {
    const savedEvent = await (event
      ? updateEvent({ ...fields, id: event.id, revision })
      : createEvent(fields));
    releaseLeaveGuard();
    toast(event ? 'Event saved.' : 'Event published.', { tone: 'good' });
    router.dismissTo(`/events/${savedEvent.id}?month=${getMonth(savedEvent.starts_on)}`);
  });

  const footer = (
    <StepButtons
      stepper={stepper}
      submitAction={{ label: event ? 'Save' : 'Publish event', onPress: saveEvent }}
    />
  );
  return (
    <Screen title={event ? 'Edit event' : 'New event'} back="/events" footer={footer} wash>
      <Steps steps={STEPS.map(({ title }) => title)} current={stepIndex} />
      {stepIndex === 0 && <ScheduleStep form={form} />}
      {stepIndex === 1 && <VenueStep form={form} />}
      {isLastStep && <AudienceStep form={form} isPublished={!!event} />}
    </Screen>
  );
}
