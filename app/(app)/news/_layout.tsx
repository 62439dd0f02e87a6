import type { ReactElement } from 'react';
import { NewsFeed } from '@/components/news/NewsFeed';
import { ListDetail } from '@/components/ui/ListDetail';

export default function NewsLayout(): ReactElement {
  return <ListDetail path="/news" list={<NewsFeed />} />;
}
