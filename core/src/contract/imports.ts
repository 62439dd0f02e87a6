import { z } from 'zod';
import { LIMITS } from '../limits';
import { byId, id, nothing, page, paging, storedId } from './fields';
import { profile } from './profiles';
import { csv, type Routes } from './route';

export const IMPORT_FIELDS = [
  'email',
  'display_name',
  'first_name',
  'last_name',
  'city',
  'skills',
  'available_from',
  'headline',
  'hours_per_week',
  'remote_ok',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The headers of the template and the export, and the labels of the mapping step. */
export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  email: 'Email',
  display_name: 'Name',
  first_name: 'First name',
  last_name: 'Last name',
  city: 'City',
  skills: 'Skills',
  available_from: 'Available from',
  headline: 'Headline',
  hours_per_week: 'Hours per week',
  remote_ok: 'Remote',
};

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The code pages in which Excel saves a plain CSV, by their names in the WHATWG Encoding Standard. */
export const CSV_ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1257',
  'windows-1254',
  'windows-1251',
  'windows-1253',
  'windows-1255',
  'windows-1256',
  'windows-1258',
  'windows-874',
  'shift_jis',
  'gbk',
  'big5',
  'euc-kr',
  'macintosh',
] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const IMPORT_STATUSES = ['preview', 'running', 'done'] as const;

const columnField = z.enum(IMPORT_FIELDS).nullable();

const importColumn = z.object({
  header: z.string(),
  field: columnField.describe('Null for a column that is not imported'),
});
export type ImportColumn = z.output<typeof importColumn>;

const importedProfile = profile.pick({
  display_name: true,
  city: true,
  headline: true,
  skills: true,
  available_from: true,
  hours_per_week: true,
  remote_ok: true,
});

const importedPerson = importedProfile.extend({
  email: z.string(),
  hours_per_week: z.number().nullable(),
  remote_ok: z.boolean().nullable(),
});
export type ImportedPerson = z.output<typeof importedPerson>;

const previewRow = importedPerson.extend({
  line: z.number().describe("The row's number in a spreadsheet"),
  problem: z.string().nullable().describe('A row with a problem is not imported'),
});
export type PreviewRow = z.output<typeof previewRow>;

const importSummary = z.object({
  id: storedId,
  pool_id: storedId,
  file_name: z.string(),
  status: z.enum(IMPORT_STATUSES),
  row_count: z.number(),
  problem_count: z.number(),
  added_count: z.number(),
  existing_count: z.number().describe('Rows whose person was already in the pool'),
});
export type ImportSummary = z.output<typeof importSummary>;

const poolImport = importSummary.extend({
  columns: z.array(importColumn.extend({ example: z.string() })),
  date_order: z.enum(DATE_ORDERS).nullable(),
  ambiguous_date: z
    .string()
    .nullable()
    .describe('An example, when the file does not determine `date_order`, which must then be set'),
  rows: z.array(previewRow).describe(`The first ${LIMITS.importPreviewRows}; empty once confirmed`),
  problem_rows: z.array(previewRow).describe(`The first ${LIMITS.importPreviewRows} that have a problem`),
  daily_invitation_limit: z.number(),
});
export type PoolImport = z.output<typeof poolImport>;

export const importRoutes = {
  create: {
    method: 'POST',
    path: '/pools/:id/imports',
    summary: 'Upload a CSV or XLSX of people, and preview its import into a pool',
    access: 'staff',
    uploadLimit: LIMITS.importBytes,
    input: byId.extend({
      encoding: z
        .enum(CSV_ENCODINGS)
        .optional()
        .describe('Required for a CSV that is neither UTF-8 nor UTF-16'),
    }),
    output: poolImport,
  },
  list: {
    method: 'GET',
    path: '/pools/:id/imports',
    summary: "List a pool's recent imports, newest first",
    access: 'staff',
    input: byId.extend(paging),
    output: page(importSummary),
  },
  get: {
    method: 'GET',
    path: '/imports/:id',
    summary: "Read an import's preview, progress or result",
    access: 'staff',
    input: byId,
    output: poolImport,
  },
  update: {
    method: 'PATCH',
    path: '/imports/:id',
    summary: "Remap a preview's columns, or say whether its dates are day or month first",
    access: 'staff',
    input: byId.extend({
      column_fields: z
        .array(columnField)
        .max(LIMITS.importColumns)
        .optional()
        .describe('One for each column'),
      date_order: z.enum(DATE_ORDERS).optional(),
    }),
    output: poolImport,
  },
  confirm: {
    method: 'POST',
    path: '/imports/:id/confirm',
    summary: 'Start importing and inviting the rows that have no problem',
    access: 'staff',
    input: byId,
    output: poolImport,
  },
  discard: {
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Discard a preview',
    access: 'staff',
    input: byId,
    output: nothing,
  },
  failedRows: {
    method: 'GET',
    path: '/imports/:id/failed-rows.csv',
    summary: 'Download the rows that have a problem, to correct and import again',
    access: 'staff',
    input: byId,
    output: csv,
  },
  template: {
    method: 'GET',
    path: '/import-template.csv',
    summary: 'Download a file to fill in',
    access: 'staff',
    input: nothing,
    output: csv,
  },
  exportMembers: {
    method: 'GET',
    path: '/pools/:id/members.csv',
    summary: "Download a pool's members and invited people, in the form that the import reads",
    access: 'staff',
    input: byId,
    output: csv,
  },
} satisfies Routes;

const poolInvitation = z.object({
  id: storedId,
  company_name: z.string(),
  pools: z.array(z.object({ id: storedId, name: z.string() })),
  profile: importedProfile.describe("The company's record of you"),
  decline_token: storedId,
});
export type PoolInvitation = z.output<typeof poolInvitation>;

const byDeclineToken = z.object({ token: id });

export const poolInvitationRoutes = {
  list: {
    method: 'GET',
    path: '/me/pool-invitations',
    summary: 'List the companies that imported your address and invite you to their pools',
    access: 'signed-in',
    input: z.object(paging),
    output: page(poolInvitation),
  },
  accept: {
    method: 'POST',
    path: '/pool-invitations/:id/accept',
    summary: "Become a member of an invitation's pools",
    access: 'talent',
    input: byId.extend({
      add_skills: z.boolean().default(false).describe('Copies the imported skills that your profile lacks'),
    }),
    output: nothing,
  },
  resend: {
    method: 'POST',
    path: '/pool-invitations/:id/resend',
    summary: "Queue the invitation mail of an invited member again, by the member's `user_id`",
    access: 'staff',
    input: byId,
    output: nothing,
  },
  getSender: {
    method: 'GET',
    path: '/decline-links/:token',
    summary: 'Read which company sent the invitation of a decline link',
    access: 'anyone',
    input: byDeclineToken,
    output: poolInvitation.pick({ company_name: true }),
  },
  decline: {
    method: 'POST',
    path: '/decline',
    summary: "Decline an invitation, which erases the company's record and stops its invitations",
    access: 'anyone',
    input: byDeclineToken,
    output: nothing,
    ignoresBody: true,
  },
} satisfies Routes;
