import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';

export default function EventsLayout(): ReactElement {
  return (
    <ListDetail
      path="/events"
      list={
        <LazyComponent
          importModule={() => import('@/components/events/MonthAgenda')}
          exportName="MonthAgenda"
        />
      }
    />
  );
}
