import { poolRoutes } from '@shoal/core/contract/pools';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { bindField, type Option, type PresetInputProps } from '@/components/ui/bind-field';
import { Choices } from '@/components/ui/ChoiceField';
import { SelectBox } from '@/components/ui/SelectField';
import { useWholeList } from '@/hooks/reads';

/** The company's pools for staff, and for talent those that they are a member of. */
export function usePoolOptions(): Option[] {
  return useWholeList(poolRoutes.list, { own: true })
    .filter(({ status }) => status === null || status === 'member')
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function PoolBox({ label = 'Pool', ...input }: PresetInputProps<string>): ReactElement {
  return (
    <SelectBox {...input} label={label} icon={Users} placeholder="Choose a pool" options={usePoolOptions()} />
  );
}

function PoolChoices({ label = 'Pools', hint, ...input }: PresetInputProps<string[]>): ReactElement {
  const options = usePoolOptions();
  const advice = options.length > 0 ? hint : 'There are no pools yet. Create one under Pools.';
  return <Choices {...input} multiple label={label} hint={advice} options={options} />;
}

/** Its value is a pool's id, or undefined for all of them. */
export function PoolFilter({
  label = 'Pool',
  value,
  onChange,
  ...input
}: PresetInputProps<string | undefined>): ReactElement {
  const options = [{ value: '', label: 'All pools' }, ...usePoolOptions()];
  return (
    <SelectBox
      hideLabel
      {...input}
      label={label}
      icon={Users}
      options={options}
      value={value ?? ''}
      onChange={(id) => onChange(id || undefined)}
    />
  );
}

export const PoolField = bindField(PoolBox);
export const PoolsField = bindField(PoolChoices);
