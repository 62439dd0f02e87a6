import { accountRoutes } from '@shoal/core/contract/accounts';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LocationToggle } from '@/components/profiles/LocationToggle';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { rememberUser, useUser } from '@/stores/session';
import { NameField } from './NameField';

function NameEditor({ onClose }: { onClose: () => void }): ReactElement {
  const update = useWrite(accountRoutes.updateMe);
  const { control, formState, submit } = useCheckedForm(accountRoutes.updateMe.input, {
    display_name: useUser().display_name,
  });
  const save = submit((changes) => update(changes).then(rememberUser).then(onClose));
  return (
    <Sheet
      open
      title="Change name"
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={save} />}
    >
      <NameField control={control} name="display_name" autoFocus onSubmitEditing={save} />
    </Sheet>
  );
}

export function AccountSettings(): ReactElement {
  const user = useUser();
  const update = useWrite(accountRoutes.updateMe);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card className="gap-2 p-2">
      <Row
        title={user.display_name}
        subtitle={user.email}
        leading={<Avatar name={user.display_name} size={48} tone="accent" />}
        actions={<IconButton label="Change name" icon={Pencil} onPress={() => setIsEditing(true)} />}
      />
      {user.role === 'talent' && (
        <View className="border-t border-line px-2 pb-1 pt-3">
          <LocationToggle
            enabled={user.lat !== null}
            onChange={(coordinates) => update(coordinates ?? { lat: null, lng: null }).then(rememberUser)}
          />
        </View>
      )}
      {isEditing && <NameEditor onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
