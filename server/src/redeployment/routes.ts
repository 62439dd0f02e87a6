import { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import { type Area, implement } from '../platform/area';
import { listRollOffs, getRedeploymentSummary } from './roll-offs';

export const redeploymentArea: Area = {
  endpoints: implement(redeploymentRoutes, { list: listRollOffs, summary: getRedeploymentSummary }),
};
