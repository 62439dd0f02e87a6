import type { ReactElement } from 'react';
import { MonthAgenda } from '@/components/events/MonthAgenda';
import { ListDetail } from '@/components/ui/ListDetail';

export default function EventsLayout(): ReactElement {
  return <ListDetail path="/events" list={<MonthAgenda />} />;
}
