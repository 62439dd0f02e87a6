import type { ReactElement } from 'react';
import { AreaList } from '@/components/shell/AreaList';
import { ListDetail } from '@/components/ui/ListDetail';

export default function TalentLayout(): ReactElement {
  return <ListDetail path="/talent" list={<AreaList name="TalentSearch" />} />;
}
