import { homeRoutes } from '@shoal/core/contract/home';
import { type Area, implement } from '../platform/area';
import { getHome } from './summary';

export const homeArea: Area = { endpoints: implement(homeRoutes, { get: getHome }) };
