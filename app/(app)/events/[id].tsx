import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventView } from '@/components/events/EventView';

export default function EventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventView key={id} id={id} />;
}
