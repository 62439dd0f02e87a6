import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AssignmentDetail } from '@/components/assignments/AssignmentDetail';

export default function AssignmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AssignmentDetail key={id} id={id} />;
}
