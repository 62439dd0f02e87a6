import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { JobBox } from '@/components/jobs/JobBox';
import { usePoolOptions } from '@/components/pools/PoolField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import type { Filters } from '@/hooks/filters';
import { type SearchFilter, serializeSkills, parseSkills, useSearchFilters } from '@/hooks/search';
import { formatDate } from '@/lib/format';
import { SearchFilters } from './SearchFilters';

function ActiveFilters(): ReactElement {
  const [filters, setFilters] = useSearchFilters();
  const pool = usePoolOptions().find(({ value }) => value === filters.pool_id);
  const skills = parseSkills(filters);
  const renderChip = (name: SearchFilter, label: (value: string) => string): ReactElement | null =>
    filters[name] ? (
      <Chip selected label={label(filters[name])} onRemove={() => setFilters({ [name]: null })} />
    ) : null;
  return (
    <View className="flex-row flex-wrap gap-2 web:empty:hidden">
      {!filters.job_id && (
        <>
          {skills.map((skill) => (
            <Chip
              key={skill.name}
              selected
              label={`${skill.name} ${skill.min_level}+`}
              onRemove={() =>
                setFilters({ skills: serializeSkills(skills.filter((other) => other !== skill)) })
              }
            />
          ))}
          {renderChip('available_by', (date) => `By ${formatDate(date)}`)}
          {renderChip('city', (city) => (filters.remote ? `${city} or remote` : city))}
        </>
      )}
      {renderChip('pool_id', () => pool?.label ?? 'One pool')}
      {renderChip('worked_with_us', () => 'Worked with us')}
    </View>
  );
}

export function SearchHeader(): ReactElement {
  const [filters, setFilters] = useSearchFilters();
  // Only the changed filters: a copy of all of them would overwrite a `name` whose debounce ends while the sheet is open.
  const [draft, setDraft] = useState<Filters<SearchFilter> | null>(null);

  function applyDraft(): void {
    setDraft(null);
    // The debounced `name` may have changed after `draft` was copied.
    setFilters({ ...draft, name: filters.name });
  }

  return (
    <>
      <JobBox
        hideLabel
        clearable
        label="Rank for a job"
        placeholder="Rank for a job"
        status="open"
        value={filters.job_id}
        onChange={(job_id) => setFilters({ job_id })}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchBox
            label="Search by name"
            value={filters.name ?? ''}
            onChange={(name) => setFilters({ name })}
          />
        </View>
        <IconButton label="Skills and filters" icon={SlidersHorizontal} onPress={() => setDraft({})} />
      </View>
      <ActiveFilters />
      <Sheet
        open={!!draft}
        title="Skills and filters"
        onClose={applyDraft}
        footer={<Button label="Show people" onPress={applyDraft} />}
      >
        <SearchFilters
          filters={{ ...filters, ...draft }}
          onChange={(changes) => setDraft((previous) => previous && { ...previous, ...changes })}
        />
      </Sheet>
    </>
  );
}
