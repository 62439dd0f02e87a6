import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function NewsLayout(): ReactElement {
  return <ListDetail path="/news" list={<AreaList name="NewsFeed" />} />;
}
