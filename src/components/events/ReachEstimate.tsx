import { eventRoutes } from '@shoal/core/contract/events';
import type { Parsed } from '@shoal/core/contract/route';
import { REACH_STEP } from '@shoal/core/rules/radius';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { plural } from '@/lib/format';

const DEBOUNCE_MS = 250;

export function ReachEstimate({ audience }: { audience: Parsed<typeof eventRoutes.reach> }): ReactElement {
  const [debouncedRadiusKm, setDebouncedRadiusKm] = useState(audience.radius_km);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedRadiusKm(audience.radius_km), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [audience.radius_km]);
  const reach = useRead(
    eventRoutes.reach,
    { ...audience, radius_km: debouncedRadiusKm },
    { keepPrevious: true },
  );
  return (
    <Loadable query={reach} skeleton={<Skeleton rows={1} />}>
      {({ members }) => (
        <Card className="flex-row items-center gap-3">
          <IconTile icon={Radar} />
          <View aria-live="polite" className="flex-1">
            <Text variant="subheading">
              {members === null
                ? `Reaches fewer than ${REACH_STEP} members`
                : `Reaches about ${plural(members, 'member')}`}
            </Text>
            <Text variant="small">{`Those within ${debouncedRadiusKm} km of the venue, and those in ${audience.city} who share no location.`}</Text>
          </View>
        </Card>
      )}
    </Loadable>
  );
}
