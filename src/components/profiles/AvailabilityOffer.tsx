import { profileRoutes } from '@shoal/core/contract/profiles';
import type { QueryClient } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { keys, useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatDate } from '@/lib/format';
import { toast } from '@/stores/toast';

function clearCachedOffer(cache: QueryClient): void {
  cache.setQueryData(keys.read(profileRoutes.availabilityOffer, {}), { offer: null });
}

/** Offers the day after the last assignment as the available-from date. Renders nothing without a pending offer. */
export function AvailabilityOffer(): ReactElement | null {
  const offer = useRead(profileRoutes.availabilityOffer, {}).data?.offer;
  const updateProfile = useWrite(profileRoutes.update, { optimistic: clearCachedOffer });
  const declineOffer = useWrite(profileRoutes.declineAvailabilityOffer, { optimistic: clearCachedOffer });
  if (!offer) return null;
  const { available_from, reason, job_title, end_date } = offer;

  async function acceptOffer(): Promise<void> {
    await updateProfile({ available_from });
    toast(`You are available from ${formatDate(available_from)}.`, { tone: 'good' });
  }

  return (
    <Card
      aria-label="Your availability"
      className="flex-row flex-wrap items-center gap-3 border-accent/30 bg-accent/5"
    >
      <View className="shrink grow-[20] basis-64 flex-row items-center gap-3">
        <IconTile icon={CalendarClock} />
        <View className="flex-1">
          <Text variant="strong">{`Free again from ${formatDate(available_from)}?`}</Text>
          <Text variant="small">
            {`${job_title} ${reason === 'ending' ? 'ends on' : 'runs until'} ${formatDate(end_date, 'short')}. Employers search by this date.`}
          </Text>
        </View>
      </View>
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          small
          label="Keep my date"
          onPress={() => declineOffer({})}
          className="grow"
        />
        <Button small label="Use this date" onPress={acceptOffer} className="grow" />
      </View>
    </Card>
  );
}
