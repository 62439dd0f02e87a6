import type { JobDetail } from '@shoal/core/contract/jobs';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { usePublishJob } from '@/hooks/jobs';

export function StaffJobActions({ job: { id, status } }: { job: JobDetail }): ReactElement {
  const publish = usePublishJob();
  if (status === 'draft') {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Edit" href={`/edit-job?id=${id}`} className="grow" />
        <Button label="Publish" onPress={() => publish(id)} className="grow" />
      </View>
    );
  }
  const open = status === 'open';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={open ? 'secondary' : 'primary'}
        label="Pipeline"
        icon={SquareKanban}
        href={`/board/${id}`}
        className="grow"
      />
      {open && (
        <Button label="Find people" icon={UserSearch} href={`/talent?job_id=${id}`} className="grow" />
      )}
    </View>
  );
}
