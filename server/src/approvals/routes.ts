import { approvalRoutes } from '@shoal/core/contract/approvals';
import { type Area, implement } from '../platform/area';
import { decideEntries, undoApproval } from './deciding';
import { remindApprovers } from './notices';
import { listQueue } from './queue';
import { addSubstitute, listSubstitutes, removeSubstitute } from './substitutes';

export const approvalsArea: Area = {
  endpoints: implement(approvalRoutes, {
    list: listQueue,
    decide: decideEntries,
    undo: undoApproval,
    substitutes: listSubstitutes,
    addSubstitute,
    removeSubstitute,
  }),
  daily: [remindApprovers],
};
