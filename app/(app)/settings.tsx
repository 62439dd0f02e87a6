import type { ReactElement } from 'react';
import { AccountSettings } from '@/components/accounts/AccountSettings';
import { DataSettings } from '@/components/accounts/DataSettings';
import { Devices } from '@/components/accounts/Devices';
import { BlockedPeople } from '@/components/messages/BlockedPeople';
import { AlertSettings } from '@/components/notices/AlertSettings';
import { PhoneSettings } from '@/components/notices/PhoneSettings';
import { LoadableGroup } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';

export default function Settings(): ReactElement {
  return (
    <Screen title="Settings">
      <LoadableGroup>
        <AccountSettings />
        <AlertSettings />
        <PhoneSettings />
        <BlockedPeople />
        <Devices />
        <DataSettings />
      </LoadableGroup>
    </Screen>
  );
}
