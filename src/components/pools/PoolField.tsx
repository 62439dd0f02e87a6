import { poolRoutes } from '@shoal/core/contract/pools';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { bindField, type Option, type PresetInputProps } from '@/components/ui/bind-field';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/ChoiceField';
import { FailedField } from '@/components/ui/FailedField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectBox } from '@/components/ui/SelectField';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAllPages, useWholeList } from '@/hooks/reads';
import { PoolEditor } from './PoolEditor';

/** The company's pools for staff, and for talent those that they are a member of. */
export function usePoolOptions(): Option[] {
  return useWholeList(poolRoutes.list, { own: true })
    .filter(({ status }) => status === null || status === 'member')
    .map(({ id, name }) => ({ value: id, label: name }));
}

interface FirstPoolFieldProps {
  label: string;
  error?: string;
  onCreated: (poolId: string) => void;
}

/** Replaces a pool field while the company has no pools, so that the user does not have to abandon the form. */
function FirstPoolField({ label, error, onCreated }: FirstPoolFieldProps): ReactElement {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint="There are no pools yet.">
      <Button
        small
        variant="secondary"
        label="Create a pool"
        icon={Plus}
        onPress={() => setIsEditorOpen(true)}
        className="self-start"
      />
      {isEditorOpen && <PoolEditor onClose={() => setIsEditorOpen(false)} onSaved={onCreated} />}
    </FieldFrame>
  );
}

/** Renders `children` once the company's pools have loaded, if it has any. */
function PoolFieldFallback({
  children,
  ...field
}: FirstPoolFieldProps & { children: ReactElement }): ReactElement {
  const poolsQuery = useAllPages(poolRoutes.list, { own: true });
  if (poolsQuery.isLoadingError)
    return <FailedField label={field.label} onRetry={() => poolsQuery.refetch()} />;
  if (!poolsQuery.data)
    return (
      <FieldFrame label={field.label}>
        <Skeleton rows={1} />
      </FieldFrame>
    );
  return poolsQuery.data.length === 0 ? <FirstPoolField {...field} /> : children;
}

export function PoolBox({ label = 'Pool', ...input }: PresetInputProps<string>): ReactElement {
  const options = usePoolOptions();
  return (
    <PoolFieldFallback label={label} error={input.error} onCreated={input.onChange}>
      <SelectBox {...input} label={label} icon={Users} placeholder="Choose a pool" options={options} />
    </PoolFieldFallback>
  );
}

function PoolChoices({ label = 'Pools', ...input }: PresetInputProps<string[]>): ReactElement {
  const options = usePoolOptions();
  return (
    <PoolFieldFallback label={label} error={input.error} onCreated={(id) => input.onChange([id])}>
      <Choices {...input} multiple label={label} options={options} />
    </PoolFieldFallback>
  );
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
