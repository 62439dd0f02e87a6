import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { CityField } from '@/components/profiles/CityField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

const ACCESS_OPTIONS = [
  { value: true, label: 'Open', icon: LockOpen },
  { value: false, label: 'Closed', icon: Lock },
];

interface Props {
  pool?: Pool;
  onClose: () => void;
  onSaved?: (poolId: string) => void;
}

/** Edits `pool`, or creates a pool when it is omitted. */
export function PoolEditor({ pool, onClose, onSaved }: Props): ReactElement {
  const create = useWrite(poolRoutes.create);
  const update = useWrite(poolRoutes.update);
  const { control, formState, submit } = useCheckedForm(
    poolRoutes.create.input,
    pool ?? { name: '', city: '', is_open: true },
  );

  const savePool = submit(async (fields) => {
    const { id } = await (pool ? update({ ...fields, id: pool.id }) : create(fields));
    toast(pool ? 'Pool saved.' : 'Pool created.');
    onClose();
    onSaved?.(id);
  });

  return (
    <Sheet
      open
      title={pool ? 'Edit pool' : 'New pool'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={pool ? 'Save' : 'Create pool'} onPress={savePool} />}
    >
      <TextField control={control} name="name" label="Name" icon={Users} maxLength={100} autoFocus={!pool} />
      <CityField control={control} name="city" label="City" hint="People in this city find the pool first." />
      <ChoiceField
        control={control}
        name="is_open"
        label="Joining"
        options={ACCESS_OPTIONS}
        hint="Anyone can join an open pool at once. In a closed pool, you approve each request."
      />
    </Sheet>
  );
}
