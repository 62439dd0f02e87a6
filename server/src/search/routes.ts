import { searchRoutes } from '@shoal/core/contract/search';
import { type Area, implement } from '../platform/area';
import { compactSupply, refreshSearchIndex } from './indexing';
import { readPoolHealth } from './pool-health';
import { countQualified, searchTalent } from './search';

export const searchArea: Area = {
  endpoints: implement(searchRoutes, {
    search: searchTalent,
    count: countQualified,
    poolHealth: readPoolHealth,
  }),
  tasks: [refreshSearchIndex],
  daily: [compactSupply],
};
