import type { ListedJob } from '@shoal/core/contract/jobs';
import Calendar from 'lucide-react-native/icons/calendar';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { formatDateRange } from '@/lib/format';
import { describePlace } from './labels';

export function JobFacts({
  job,
}: {
  job: Pick<ListedJob, 'city' | 'remote' | 'start_date' | 'end_date'>;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <Fact icon={job.remote ? Globe : MapPin}>{describePlace(job)}</Fact>
      <Fact icon={Calendar}>{formatDateRange(job.start_date, job.end_date)}</Fact>
    </View>
  );
}
