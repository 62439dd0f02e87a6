import { assignmentRoutes } from '@shoal/core/contract/assignments';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useRead } from '@/hooks/reads';

export function AssignmentFilterChip({
  assignmentId,
  onRemove,
}: {
  assignmentId: string;
  onRemove: () => void;
}): ReactElement {
  const { data: assignment } = useRead(assignmentRoutes.get, { id: assignmentId });
  const label = assignment ? `${assignment.talent_name} · ${assignment.job_title}` : 'One assignment';
  return <Chip selected label={label} onRemove={onRemove} />;
}
