import type { PoolEvent } from '@shoal/core/contract/events';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useRsvp } from '@/hooks/events';
import { showRefusal } from '@/hooks/ui/busy-press';
import { ANSWER_OPTIONS } from './labels';

const QUESTION = 'Are you going?';

export function RsvpChoice({ event }: { event: PoolEvent }): ReactElement {
  const sendRsvp = useRsvp();
  return (
    <>
      <Text variant="strong" className="md:flex-1">
        {QUESTION}
      </Text>
      <View role="radiogroup" aria-label={QUESTION} className="flex-row flex-wrap gap-2 md:w-96">
        {ANSWER_OPTIONS.map(({ value: answer, label }) => (
          <View key={answer} className="grow">
            <Chip
              role="radio"
              label={label}
              selected={event.answer === answer}
              onPress={() => void sendRsvp({ id: event.id, answer }).catch(showRefusal)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
