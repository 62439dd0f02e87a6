import { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import { type Area, implement } from '../platform/area';
import { listRollOffs } from './roll-offs';
import { getRedeploymentSummary } from './summary';

export const redeploymentArea: Area = {
  endpoints: implement(redeploymentRoutes, { list: listRollOffs, summary: getRedeploymentSummary }),
};
