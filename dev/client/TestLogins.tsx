import type { Session } from '@shoal/core/contract/accounts';
import axios from 'axios';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { serverUrl } from '@/services/server-url';
import { startSession } from '@/stores/session';
import { LOGINS_PATH, TEST_LOGINS } from '../logins';

async function signInAs(name: string): Promise<void> {
  const { data } = await axios.post<Session>(`${serverUrl()}${LOGINS_PATH}/${name}`);
  startSession(data);
}

export function TestLogins(): ReactElement {
  return (
    <View className="mt-4 gap-2">
      <Text variant="overline" className="text-center">
        Test logins
      </Text>
      <View className="flex-row gap-2">
        {Object.keys(TEST_LOGINS).map((name) => (
          <Button
            key={name}
            small
            variant="secondary"
            className="flex-1"
            label={name}
            onPress={() => signInAs(name)}
          />
        ))}
      </View>
    </View>
  );
}
