import { eventRoutes } from '@shoal/core/contract/events';
import type { Answer } from '@shoal/core/rules/events';
import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type ItemOf, usePages, useRead } from '@/hooks/reads';
import { formatCount, formatRelative } from '@/lib/format';
import { ANSWER_PILLS, ANSWER_OPTIONS } from './labels';

const PREVIEW_ROW_COUNT = 6;

// An RSVP sends staff no socket event.
const POLLING = { refetchInterval: 10_000 };

export function AttendeeList({ id }: { id: string }): ReactElement {
  const [answer, setAnswer] = useState<Answer>('going');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countByAnswer = useRead(eventRoutes.turnout, { id }, POLLING).data;
  const attendeesQuery = usePages(eventRoutes.attendees, { id, answer }, POLLING);
  const options = ANSWER_OPTIONS.map(({ value, label }) => ({
    value,
    label: countByAnswer ? `${label} ${formatCount(countByAnswer[value])}` : label,
  }));
  const emptyMessage = (
    <Text variant="small" className="p-2">
      Nobody has given this answer.
    </Text>
  );

  function renderAttendee({
    user_id,
    display_name,
    city,
    answered_at,
  }: ItemOf<typeof eventRoutes.attendees>): ReactElement {
    return (
      <Row
        key={user_id}
        title={display_name}
        subtitle={`${city} · answered ${formatRelative(answered_at)}`}
        leading={<Avatar name={display_name} />}
        href={`/talent/${user_id}`}
        onPress={() => setIsSheetOpen(false)}
      />
    );
  }

  return (
    <Section title="Answers">
      <Segments label="Answer" options={options} value={answer} onChange={setAnswer} />
      <Loadable query={attendeesQuery}>
        {(attendees) => (
          <Card className="gap-0 p-2">
            {attendees.length === 0
              ? emptyMessage
              : attendees.slice(0, PREVIEW_ROW_COUNT).map(renderAttendee)}
            {attendees.length > PREVIEW_ROW_COUNT && (
              <Button variant="ghost" small label="See everyone" onPress={() => setIsSheetOpen(true)} />
            )}
          </Card>
        )}
      </Loadable>
      <Sheet
        open={isSheetOpen}
        title={ANSWER_PILLS[answer].label}
        scroll={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <PagedList
          flush
          query={attendeesQuery}
          keyOf={({ user_id }) => user_id}
          renderItem={renderAttendee}
          empty={emptyMessage}
        />
      </Sheet>
    </Section>
  );
}
