import type { Peer, Profile } from '@shoal/core/contract/profiles';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Laptop from 'lucide-react-native/icons/laptop';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatHours } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import { today } from '@/lib/today';
import { availabilityLabel, STATUS_LABELS } from './labels';

function availabilityTone(from: string | null): Tone {
  if (from === null) return 'warn';
  return from <= today() ? 'good' : 'info';
}

function WorkPreferences({ profile }: { profile: Profile }): ReactElement {
  return (
    <>
      <Pill tone="accent" label={STATUS_LABELS[profile.employment_status]} />
      <Pill icon={Clock} label={`${formatHours(profile.hours_per_week)} a week`} />
      <Pill
        icon={profile.remote_ok ? Laptop : MapPin}
        label={profile.remote_ok ? 'Open to remote' : 'On site only'}
      />
    </>
  );
}

/** Who a person is and, where the reader may know it, when and how they can work. */
export function Identity({
  person,
  children,
}: {
  person: Peer | (Profile & { invited?: boolean });
  children?: ReactNode;
}): ReactElement {
  return (
    <Card className="gap-4 md:p-6">
      <WrappingRow className="gap-4" leading={<Avatar name={person.display_name} size={64} />}>
        <View className="gap-0.5">
          <Text variant="heading">{person.display_name}</Text>
          {!!person.headline && <Text tone="soft">{person.headline}</Text>}
          {!!person.city && <Fact icon={MapPin}>{person.city}</Fact>}
        </View>
      </WrappingRow>
      {'skills' in person && (
        <View className="flex-row flex-wrap gap-2">
          <Pill
            icon={CalendarCheck}
            tone={availabilityTone(person.available_from)}
            label={availabilityLabel(person.available_from)}
          />
          {person.invited ? (
            <Pill tone="info" label="Invited: details from your import" />
          ) : (
            <WorkPreferences profile={person} />
          )}
        </View>
      )}
      {!!children && <View className="flex-row flex-wrap gap-2">{children}</View>}
    </Card>
  );
}
