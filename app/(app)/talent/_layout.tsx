import type { ReactElement } from 'react';
import { TalentSearch } from '@/components/search/TalentSearch';
import { ListDetail } from '@/components/ui/ListDetail';

export default function TalentLayout(): ReactElement {
  return <ListDetail path="/talent" list={<TalentSearch />} />;
}
