import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function EventsLayout(): ReactElement {
  return <ListDetail path="/events" list={<AreaList name="MonthAgenda" />} />;
}
