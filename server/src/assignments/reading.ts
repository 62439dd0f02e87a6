import type { assignmentRoutes } from '@shoal/core/contract/assignments';
import type { Handler } from '../platform/area';
import { assignmentVisibleTo, findAssignment, pageOfAssignments } from './queries';

export const listAssignments: Handler<typeof assignmentRoutes.list> = ({ db, caller, now }, input) =>
  pageOfAssignments(db, assignmentVisibleTo(caller), input, now);

export const readAssignment: Handler<typeof assignmentRoutes.get> = ({ db, caller, now }, { id }) =>
  findAssignment(db, caller, id, now);
