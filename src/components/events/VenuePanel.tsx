import type { PoolEvent } from '@shoal/core/contract/events';
import { writeDegrees } from '@shoal/core/rules/coordinates';
import { distanceKm } from '@shoal/core/rules/radius';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format';
import { useUser } from '@/stores/session';
import { VenueMap } from './VenueMap';

function buildMapsUrl({ lat, lng, venue }: PoolEvent): string {
  const point = `${writeDegrees(lat)},${writeDegrees(lng)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${point}&q=${encodeURIComponent(venue)}`
    : `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(point)}`;
}

function formatDistance(km: number): string {
  return km < 1 ? 'under 1 km from you' : `about ${formatCount(Math.round(km))} km from you`;
}

export function VenuePanel({ event, children }: { event: PoolEvent; children: ReactNode }): ReactElement {
  const { lat, lng } = useUser();
  const distanceSuffix =
    lat === null || lng === null ? '' : ` · ${formatDistance(distanceKm({ lat, lng }, event))}`;
  return (
    <Card className="gap-3">
      <VenueMap lat={event.lat} lng={event.lng} />
      <View className="flex-row items-center gap-3">
        <IconTile icon={MapPin} tone="coral" />
        <View className="flex-1">
          <Text variant="strong" selectable>
            {event.venue}
          </Text>
          <Text variant="small">{event.city + distanceSuffix}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          small
          label="Open in maps"
          icon={Navigation}
          onPress={() => Linking.openURL(buildMapsUrl(event))}
          className="grow md:grow-0"
        />
        {children}
      </View>
    </Card>
  );
}
