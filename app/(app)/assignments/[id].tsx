import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssignmentDetail } from '@/components/assignments/AssignmentDetail';
import { useUser } from '@/stores/session';

export default function AssignmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useUser().role === 'talent' ? (
    <Redirect href={`/work?assignment=${id}`} />
  ) : (
    <AssignmentDetail id={id} />
  );
}
