import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { AssignmentList } from '@/components/assignments/AssignmentList';
import { useUser } from '@/stores/session';

export default function AssignmentsScreen(): ReactElement {
  return useUser().role === 'talent' ? <Redirect href="/work" /> : <AssignmentList />;
}
