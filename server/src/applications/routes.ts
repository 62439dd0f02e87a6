import { applicationRoutes } from '@shoal/core/contract/applications';
import { type Area, implement } from '../platform/area';
import { expressInterest, withdraw } from './interest';
import { listApplications } from './reading';

export const applicationsArea: Area = {
  endpoints: implement(applicationRoutes, { list: listApplications, expressInterest, withdraw }),
};
