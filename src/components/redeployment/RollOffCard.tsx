import type { RollOff } from '@shoal/core/contract/redeployment';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SuggestedJobRow } from './SuggestedJobRow';
import { RollOffTimeline } from './RollOffTimeline';

export function RollOffCard({ person, onExtend }: { person: RollOff; onExtend: () => void }): ReactElement {
  return (
    <Card className="gap-0 p-0 lg:flex-row">
      <View className="justify-between gap-2 p-4 pt-2 lg:flex-1">
        <Row
          className="-ml-2"
          leading={<Avatar name={person.talent_name} />}
          title={person.talent_name}
          subtitle={person.job_title}
          href={`/assignments/${person.assignment_id}`}
          actions={
            <Button
              small
              variant="secondary"
              label="Extend"
              aria-label={`Extend the assignment of ${person.talent_name}`}
              icon={CalendarPlus}
              onPress={onExtend}
            />
          }
        />
        <RollOffTimeline end_date={person.end_date} days_left={person.days_left} />
      </View>
      <View className="justify-center border-t border-line p-2 lg:flex-1 lg:border-l lg:border-t-0">
        {person.jobs.map((job) => (
          <SuggestedJobRow key={job.id} person={person} job={job} />
        ))}
        {person.jobs.length === 0 && (
          <Text variant="small" className="p-2 text-center">
            You have no other open job to suggest.
          </Text>
        )}
      </View>
    </Card>
  );
}
