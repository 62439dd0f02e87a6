import { poolRoutes } from '@shoal/core/contract/pools';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { CityBox } from '@/components/profiles/CityField';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFilters } from '@/hooks/filters';
import { usePages, useWholeList } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { JoinButton } from './JoinButton';
import { PoolCard } from './PoolCard';

/** A talent's own pools, and those that they could join in one city. */
export function PoolFinder(): ReactElement {
  const homeCity = useUser().city;
  const [{ city = homeCity }, change] = useFilters('city');
  const searchCity = (next: string): void => change({ city: next.trim() });
  const [cityInput, setCityInput] = useState(city);
  const [resetCount, setResetCount] = useState(0);
  const own = useWholeList(poolRoutes.list, { own: true });
  const others = usePages(poolRoutes.list, { own: false, city });

  function resetCityInput(): void {
    setCityInput('');
    setResetCount(resetCount + 1);
  }

  return (
    <Screen title="Pools" body="list">
      <PagedList
        query={others}
        keyOf={({ id }) => id}
        renderItem={(pool) => <PoolCard pool={pool} action={<JoinButton pool={pool} small />} />}
        header={
          <>
            {own.length > 0 && (
              <Section title="Your pools">
                {own.map((pool) => (
                  <PoolCard key={pool.id} pool={pool} />
                ))}
              </Section>
            )}
            <Section title="Pools to join">
              <CityBox
                key={resetCount}
                autoFocus={resetCount > 0}
                label="City"
                hideLabel
                placeholder="Type a city"
                enterKeyHint="search"
                value={cityInput}
                onChange={setCityInput}
                onPick={searchCity}
                onSubmitEditing={() => searchCity(cityInput)}
                trailing={
                  <IconButton label="Find pools" icon={Search} onPress={() => searchCity(cityInput)} />
                }
              />
            </Section>
          </>
        }
        empty={
          <EmptyState
            icon={MapPin}
            tone="neutral"
            title={`No ${own.length > 0 ? 'other ' : ''}pools in ${city}`}
            message="You can join a pool in any city, or through a company's invite link."
            action={{ label: 'Try another city', onPress: resetCityInput }}
          />
        }
      />
    </Screen>
  );
}
