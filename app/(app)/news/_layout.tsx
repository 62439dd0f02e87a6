import type { ReactElement } from 'react';
import { LazyComponent } from '@/components/ui/LazyComponent';
import { ListDetail } from '@/components/ui/ListDetail';

export default function NewsLayout(): ReactElement {
  return (
    <ListDetail
      path="/news"
      list={<LazyComponent importModule={() => import('@/components/news/NewsFeed')} exportName="NewsFeed" />}
    />
  );
}
