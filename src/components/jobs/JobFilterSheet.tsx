import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PoolFilter } from '@/components/pools/PoolField';
import { CityBox } from '@/components/profiles/CityField';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/ChoiceField';
import { Sheet } from '@/components/ui/Sheet';
import type { Filters } from '@/hooks/filters';

export const REMOTE_OPTIONS = [
  { value: '', label: 'Any' },
  { value: 'true', label: 'Remote' },
  { value: 'false', label: 'On site' },
];

type SheetFilters = Filters<'pool_id' | 'city' | 'remote'>;

interface Props {
  value: SheetFilters;
  onChange: (filters: SheetFilters) => void;
  onClose: () => void;
}

export function JobFilterSheet({ value, onChange, onClose }: Props): ReactElement {
  const [draftFilters, setDraftFilters] = useState(value);

  function applyFilters(filters: SheetFilters): void {
    onClose();
    onChange({ ...filters, city: filters.city?.trim() });
  }

  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label="Clear"
            className="grow"
            onPress={() => applyFilters({ pool_id: '', city: '', remote: '' })}
          />
          <Button label="Show jobs" onPress={() => applyFilters(draftFilters)} className="grow-[20]" />
        </View>
      }
    >
      <PoolFilter
        hideLabel={false}
        value={draftFilters.pool_id}
        onChange={(pool_id) => setDraftFilters({ ...draftFilters, pool_id })}
      />
      <CityBox
        label="City"
        placeholder="Any city"
        value={draftFilters.city}
        onChange={(city) => setDraftFilters({ ...draftFilters, city })}
      />
      <Choices
        label="Workplace"
        options={REMOTE_OPTIONS}
        value={draftFilters.remote ?? ''}
        onChange={(remote) => setDraftFilters({ ...draftFilters, remote })}
      />
    </Sheet>
  );
}
