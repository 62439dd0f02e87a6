import { z } from 'zod';
import { LIMITS } from '../limits';
import { checkTerms } from '../rules/assignments';
import { STAGES } from '../rules/stages';
import { assignment, assignmentTerms } from './assignments';
import {
  byId,
  byRule,
  id,
  ids,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  storedId,
  text,
} from './fields';
import { funnel } from './jobs';
import type { Routes } from './route';
import { fit } from './skills';

const stage = z.enum(STAGES);

const pipelineEntry = z.object({
  id: storedId,
  job_id: storedId,
  talent_id: storedId,
  talent_name: z.string(),
  headline: z.string(),
  stage,
  fit_score: z.number().describe('Current, except that a hired entry keeps its score at the hire'),
  known_to_talent: z.boolean().describe('The talent has shown interest, or has had an offer'),
  has_account: z
    .boolean()
    .describe('False for someone imported who has not joined, and for a deleted account'),
  withdrawn: z.boolean(),
  worked_with_us: z.boolean(),
  note_count: z.number(),
  updated_at: instant,
});
export type PipelineEntry = z.output<typeof pipelineEntry>;

const candidacy = pipelineEntry.extend({
  fit: fit.nullable().describe('Always current; null once the account is deleted'),
  assignment_id: storedId.nullable(),
});
export type Candidacy = z.output<typeof candidacy>;

const stageChange = z.object({
  seq: z.number(),
  from_stage: stage.nullable().describe('Null for the change that made the entry'),
  stage,
  moved_by: storedId,
  moved_by_name: z.string(),
  moved_at: instant,
});
export type StageChange = z.output<typeof stageChange>;

const pipelineNote = z.object({
  id: storedId,
  author_id: storedId,
  author_name: z.string(),
  body: z.string(),
  created_at: instant,
});
export type PipelineNote = z.output<typeof pipelineNote>;

const ofJob = byId.extend({ q: optionalText(100).optional().describe('Part of a name') });

export const pipelineRoutes = {
  list: {
    method: 'GET',
    path: '/jobs/:id/pipeline',
    summary: "List a job's pipeline, the last moved first",
    access: 'staff',
    input: ofJob.extend({ stage: stage.optional(), ...paging }),
    output: page(pipelineEntry),
  },
  counts: {
    method: 'GET',
    path: '/jobs/:id/pipeline/counts',
    summary: "Count the people at each stage of a job's pipeline",
    access: 'staff',
    input: ofJob,
    output: funnel,
  },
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
  get: {
    method: 'GET',
    path: '/pipeline/:id',
    summary: 'Read a pipeline entry with the breakdown of its fit',
    access: 'staff',
    input: byId,
    output: candidacy,
  },
  move: {
    method: 'PATCH',
    path: '/pipeline/:id',
    summary: 'Move an entry to another stage',
    access: 'staff',
    input: byId.extend({ stage, from_stage: stage }),
    output: pipelineEntry,
  },
  moveMany: {
    method: 'POST',
    path: '/jobs/:id/pipeline/moves',
    summary: 'Move many entries to one stage; if one is stale, none moves',
    access: 'staff',
    input: byId.extend({
      stage,
      entries: z
        .array(byId.extend({ from_stage: stage }))
        .min(1)
        .max(LIMITS.batch)
        .refine(
          (list) => new Set(list.map((entry) => entry.id)).size === list.length,
          'List each entry once.',
        ),
    }),
    output: z.object({ moved: z.number() }),
  },
  hire: {
    method: 'POST',
    path: '/pipeline/:id/hire',
    summary: 'Hire a candidate by creating their assignment',
    access: 'staff',
    input: assignmentTerms.extend({ id }).transform(byRule(checkTerms)),
    output: assignment,
  },
  hireMany: {
    method: 'POST',
    path: '/jobs/:id/pipeline/hires',
    summary: 'Hire a crew on the same terms; if one cannot be hired, none is',
    access: 'staff',
    input: assignmentTerms.extend({ id, entry_ids: ids().min(1) }).transform(byRule(checkTerms)),
    output: z.object({ assignment_ids: z.array(storedId) }),
  },
  undoHire: {
    method: 'DELETE',
    path: '/pipeline/:id/hire',
    summary: 'Undo a hire whose assignment has no entries, which gives the opening back',
    access: 'staff',
    input: byId,
    output: pipelineEntry,
  },
  history: {
    method: 'GET',
    path: '/pipeline/:id/history',
    summary: 'List who moved an entry and when, the latest first',
    access: 'staff',
    input: byId.extend(paging),
    output: page(stageChange),
  },
  notes: {
    method: 'GET',
    path: '/pipeline/:id/notes',
    summary: "List your staff's private notes on a candidate, the latest first",
    access: 'staff',
    input: byId.extend(paging),
    output: page(pipelineNote),
  },
  addNote: {
    method: 'POST',
    path: '/pipeline/:id/notes',
    summary: 'Write a private note on a candidate',
    access: 'staff',
    input: byId.extend({ body: text(2000) }),
    output: pipelineNote,
  },
  deleteNote: {
    method: 'DELETE',
    path: '/pipeline-notes/:id',
    summary: 'Delete a note of your own or, as an admin, any of your company',
    access: 'staff',
    input: byId,
    output: nothing,
  },
} satisfies Routes;
