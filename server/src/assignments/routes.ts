import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { type Area, implement } from '../platform/area';
import { listAssignments, readAssignment } from './reading';

export const assignmentsArea: Area = {
  endpoints: implement(assignmentRoutes, { list: listAssignments, get: readAssignment }),
};
