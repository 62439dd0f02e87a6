import type { Form } from '@/hooks/form';
import type { EventFormOutput, EventFormValues } from '@/lib/events/form';

export interface StepProps {
  form: Form<EventFormValues, EventFormOutput>;
}
