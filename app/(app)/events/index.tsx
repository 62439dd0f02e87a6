import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export default function EventsIndexRoute(): ReactElement {
  return (
    <EmptyState
      icon={Calendar}
      tone="neutral"
      title="Choose an event"
      message="Its time, venue and answers show here."
    />
  );
}
