import type { ReactElement } from 'react';
import { ThreadList } from '@/components/messages/ThreadList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function MessagesLayout(): ReactElement {
  return <ListDetail path="/messages" list={<ThreadList />} />;
}
