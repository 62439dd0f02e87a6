import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function MessagesLayout(): ReactElement {
  return <ListDetail path="/messages" list={<AreaList name="ThreadList" />} />;
}
