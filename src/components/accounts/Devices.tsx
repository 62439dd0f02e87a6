import { accountRoutes, type Device } from '@shoal/core/contract/accounts';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSignOut } from '@/hooks/accounts';
import { useAllPages } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatRelative } from '@/lib/format';
import { confirm } from '@/stores/confirm';

function DeviceRow({
  device: { id, name, is_phone, is_current, last_used_at },
}: {
  device: Device;
}): ReactElement {
  const signOutDevice = useWrite(accountRoutes.signOutDevice);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sign out ${name}?`,
      message: 'It will need a new code to sign in again.',
      confirmLabel: 'Sign it out',
      destructive: true,
    });
    if (isConfirmed) await signOutDevice({ id });
  }

  return (
    <Row
      title={name}
      subtitle={is_current ? 'This device' : `Last used ${formatRelative(last_used_at)}`}
      leading={<IconTile icon={is_phone ? Smartphone : Monitor} tone={is_current ? 'good' : 'neutral'} />}
      actions={
        !is_current && (
          <Button
            label="Sign out"
            aria-label={`Sign out ${name}`}
            variant="ghost"
            small
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

export function Devices(): ReactElement {
  const query = useAllPages(accountRoutes.devices, {});
  const signOut = useSignOut();
  return (
    <Section title="Signed-in devices">
      <Loadable query={query} skeleton={<Skeleton rows={1} />}>
        {(devices) => (
          <Card className="gap-0 p-2">
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Card>
        )}
      </Loadable>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        onPress={signOut}
        className="md:self-start"
      />
    </Section>
  );
}
