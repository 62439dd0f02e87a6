import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useFilters } from '@/hooks/filters';
import { JobList } from './JobList';
import { JobFilterSheet, REMOTE_OPTIONS } from './JobFilterSheet';
import { NoJobs } from './NoJobs';
import { PoolChip } from './PoolChip';
import { SkillGapChips } from './SkillGapChips';

export function TalentJobList(): ReactElement {
  const [filters, setFilters] = useFilters('q', 'pool_id', 'city', 'remote', 'gap_skill', 'gap_level');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { q = '', pool_id, city, remote } = filters;
  const remoteOption = REMOTE_OPTIONS.find(({ value }) => value === remote);
  return (
    <Screen
      title="Jobs"
      subtitle="Best fit first"
      body="list"
      actions={<Button small variant="ghost" label="My applications" href="/applications" />}
    >
      <JobList
        filters={filters}
        onChange={setFilters}
        empty={<NoJobs />}
        header={
          <>
            <View className="flex-row gap-2">
              <SearchBox
                label="Search jobs"
                value={q}
                onChange={(text) => setFilters({ q: text })}
                className="flex-1"
              />
              <IconButton
                label="Filters"
                icon={SlidersHorizontal}
                onPress={() => setIsSheetOpen(true)}
                className="h-auto w-12 border border-line bg-field md:h-auto md:w-11"
              />
            </View>
            {!!(pool_id ?? city ?? remoteOption) && (
              <View className="flex-row flex-wrap gap-2">
                {!!pool_id && <PoolChip id={pool_id} onRemove={() => setFilters({ pool_id: null })} />}
                {!!city && <Chip selected label={city} onRemove={() => setFilters({ city: null })} />}
                {remoteOption && (
                  <Chip selected label={remoteOption.label} onRemove={() => setFilters({ remote: null })} />
                )}
              </View>
            )}
            <SkillGapChips value={filters} onChange={setFilters} />
          </>
        }
      />
      {isSheetOpen && (
        <JobFilterSheet
          value={{ pool_id, city, remote }}
          onChange={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
