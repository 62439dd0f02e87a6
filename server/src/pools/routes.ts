import { poolRoutes } from '@shoal/core/contract/pools';
import { type Area, implement } from '../platform/area';
import { joinPool, setMember } from './membership';
import { createPool, listPools, readPool } from './pools';

export const poolsArea: Area = {
  endpoints: implement(poolRoutes, {
    list: listPools,
    get: readPool,
    create: createPool,
    join: joinPool,
    setMember,
  }),
};
