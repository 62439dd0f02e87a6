import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';

export default function MessagesLayout(): ReactElement {
  return (
    <ListDetail
      path="/messages"
      list={
        <LazyComponent
          importModule={() => import('@/components/messages/ThreadList')}
          exportName="ThreadList"
        />
      }
    />
  );
}
