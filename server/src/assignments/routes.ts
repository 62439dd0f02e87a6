import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { type Area, implement } from '../platform/area';
import { changeApprovers, changeEnds, updateAssignment } from './changing';
import { announceStartsAndEnds } from './daily';
import { listAssignments, listOverlaps, readAssignment } from './reading';

export const assignmentsArea: Area = {
  endpoints: implement(assignmentRoutes, {
    list: listAssignments,
    get: readAssignment,
    update: updateAssignment,
    changeEnds,
    changeApprovers,
    overlaps: listOverlaps,
  }),
  daily: [announceStartsAndEnds],
};
