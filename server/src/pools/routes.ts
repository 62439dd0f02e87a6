import { poolRoutes } from '@shoal/core/contract/pools';
import { type Area, implement } from '../platform/area';
import { joinPool, setMember } from './membership';
import { createPool, listPools } from './pools';

export const poolsArea: Area = {
  endpoints: implement(poolRoutes, { list: listPools, create: createPool, join: joinPool, setMember }),
};
