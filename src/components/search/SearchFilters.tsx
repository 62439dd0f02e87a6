import type { ReactElement } from 'react';
import { PoolFilter } from '@/components/pools/PoolField';
import { CityBox } from '@/components/profiles/CityField';
import { RequiredSkillsBox } from '@/components/profiles/SkillsField';
import { Banner } from '@/components/ui/Banner';
import { DateBox } from '@/components/ui/DateField';
import { Toggle } from '@/components/ui/ToggleField';
import type { Filters } from '@/hooks/filters';
import { type SearchFilter, serializeSkills, parseSkills } from '@/hooks/search';

interface Props {
  filters: Filters<SearchFilter>;
  onChange: (changes: Filters<SearchFilter>) => void;
}

export function SearchFilters({ filters, onChange }: Props): ReactElement {
  const renderToggle = (name: SearchFilter, label: string): ReactElement => (
    <Toggle
      label={label}
      value={!!filters[name]}
      onChange={(isEnabled) => onChange({ [name]: isEnabled ? 'yes' : '' })}
    />
  );
  return (
    <>
      {filters.job_id ? (
        <Banner
          message="The job sets the skills, the date and the city."
          action={{ label: 'Set my own', onPress: () => onChange({ job_id: '' }) }}
        />
      ) : (
        <>
          <RequiredSkillsBox
            label="Skills"
            value={parseSkills(filters)}
            onChange={(skills) => onChange({ skills: serializeSkills(skills) })}
          />
          <DateBox
            clearable
            label="Available by"
            hint="Today, if you leave it empty."
            value={filters.available_by || null}
            onChange={(date) => onChange({ available_by: date ?? '' })}
          />
          <CityBox label="City" value={filters.city} onChange={(city) => onChange({ city })} />
          {!!filters.city && renderToggle('remote', 'The work can be done remotely')}
        </>
      )}
      <PoolFilter
        hideLabel={false}
        value={filters.pool_id}
        onChange={(id) => onChange({ pool_id: id ?? '' })}
      />
      {renderToggle('worked_with_us', 'Only people who have worked with us')}
    </>
  );
}
