import { z } from 'zod';
import { checkTerms } from '../rules/assignments';
import { STAGES } from '../rules/stages';
import { assignment, assignmentTerms } from './assignments';
import { byId, byRule, id, ids, instant } from './fields';
import type { Routes } from './route';

export const pipelineEntry = z.object({
  id,
  job_id: id,
  talent_id: id,
  stage: z.enum(STAGES),
  updated_at: instant,
});

export const pipelineRoutes = {
  add: {
    method: 'POST',
    path: '/jobs/:id/pipeline',
    summary: "Add a person to a job's pipeline as sourced",
    access: 'staff',
    input: byId.extend({ talent_id: id }),
    output: pipelineEntry,
  },
  addMany: {
    method: 'POST',
    path: '/jobs/:id/pipeline/additions',
    summary: "Add many people to a job's pipeline; those already in it stay where they are",
    access: 'staff',
    input: byId.extend({ talent_ids: ids().min(1) }),
    output: z.object({ added: z.number() }),
  },
  hire: {
    method: 'POST',
    path: '/pipeline/:id/hire',
    summary: 'Hire a candidate by creating their assignment',
    access: 'staff',
    input: assignmentTerms.extend({ id }).transform(byRule(checkTerms)),
    output: assignment,
  },
} satisfies Routes;
