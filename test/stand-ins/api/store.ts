import { randomUUID } from 'node:crypto';
import type { User } from '@shoal/core/contract/accounts';
import type { Assignment } from '@shoal/core/contract/assignments';
import type { Company, StaffInvitation } from '@shoal/core/contract/companies';
import type { Entry } from '@shoal/core/contract/entries';
import type { eventRoutes } from '@shoal/core/contract/events';
import type { PoolImport, PoolInvitation } from '@shoal/core/contract/imports';
import type { Job } from '@shoal/core/contract/jobs';
import type { MessageReport } from '@shoal/core/contract/messages';
import type { newsRoutes } from '@shoal/core/contract/news';
import type { AlertChoices, Notice } from '@shoal/core/contract/notices';
import type { PayRun, RunLine } from '@shoal/core/contract/payroll';
import type { PipelineEntry } from '@shoal/core/contract/pipeline';
import type { Pool } from '@shoal/core/contract/pools';
import type { Certification, Profile } from '@shoal/core/contract/profiles';
import type { Parsed } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import type { Answer } from '@shoal/core/rules/events';
import type { MemberStatus } from '@shoal/core/rules/membership';
import type { LocalFile } from '@/services/api-client';

type Identified<Fields> = Fields & { id: string };

/** Rows by id, in insertion order. A caller updates a row by mutating it. */
class Table<Fields> {
  private readonly rowsById = new Map<string, Identified<Fields>>();

  /** `recordName` appears in the 404 message. */
  constructor(private readonly recordName: string) {}

  insertRow(fields: Fields): Identified<Fields> {
    const row = { ...fields, id: randomUUID() };
    this.rowsById.set(row.id, row);
    return row;
  }

  /** Throws a 404 if no row has `id`, or if `isVisible` returns false for it. */
  getRow(id: string, isVisible: (row: Identified<Fields>) => boolean = () => true): Identified<Fields> {
    const row = this.rowsById.get(id);
    return found(row && isVisible(row) ? row : null, this.recordName);
  }

  listRows(predicate: (row: Identified<Fields>) => boolean = () => true): Identified<Fields>[] {
    return [...this.rowsById.values()].filter(predicate);
  }

  findRow(predicate: (row: Identified<Fields>) => boolean): Identified<Fields> | undefined {
    return this.listRows(predicate)[0];
  }

  deleteRow(id: string): void {
    this.rowsById.delete(id);
  }
}

type ProfileFields = Omit<Profile, 'display_name' | 'city' | 'certifications'> & {
  certifications: Omit<Certification, 'expired'>[];
};
type MembershipFields = {
  pool_id: string;
  user_id: string;
  status: MemberStatus;
  was_removed: boolean;
  joined_at: Date;
};
type JobFields = Omit<Job, 'id'> & { contact_id: string; published_at: Date | null };
type PipelineFields = Pick<PipelineEntry, 'job_id' | 'talent_id' | 'stage' | 'known_to_talent'> & {
  updated_at: Date;
};
type AssignmentFields = Pick<
  Assignment,
  | 'job_id'
  | 'company_id'
  | 'talent_id'
  | 'approver_id'
  | 'start_date'
  | 'end_date'
  | 'hourly_rate'
  | 'currency'
  | 'time_zone'
>;
type WithoutId<Union> = Union extends unknown ? Omit<Union, 'id'> : never;
export type EntryFields = WithoutId<Entry> & { updated_at: Date; pay_run_id: string | null };
type PayRunFields = Omit<PayRun, 'id'> & { company_id: string; lines: RunLine[] };
type EventFields = Parsed<typeof eventRoutes.create> & {
  company_id: string;
  time_zone: string;
  answersByUserId: Map<string, Answer>;
};
type PostFields = Parsed<typeof newsRoutes.create> & {
  company_id: string;
  published_at: Date | null;
  readerIds: Set<string>;
};

export function createStore() {
  return {
    signInCodesByEmail: new Map<string, string>(),
    alertChoicesByUserId: new Map<string, AlertChoices>(),
    /** A session's id is its access token. */
    sessions: new Table<{ user_id: string }>('session'),
    users: new Table<Omit<User, 'id'>>('person'),
    profiles: new Table<ProfileFields>('profile'),
    companies: new Table<Omit<Company, 'id'>>('company'),
    invitations: new Table<Omit<StaffInvitation, 'id'>>('invitation'),
    pools: new Table<Pick<Pool, 'company_id' | 'name' | 'city' | 'is_open'>>('pool'),
    memberships: new Table<MembershipFields>('member'),
    imports: new Table<Omit<PoolImport, 'id'> & { company_id: string }>('import'),
    poolInvitations: new Table<Omit<PoolInvitation, 'id' | 'decline_token'> & { email: string }>(
      'invitation',
    ),
    jobs: new Table<JobFields>('job'),
    pipelineEntries: new Table<PipelineFields>('candidate'),
    assignments: new Table<AssignmentFields>('assignment'),
    entries: new Table<EntryFields>('entry'),
    payRuns: new Table<PayRunFields>('pay run'),
    events: new Table<EventFields>('event'),
    posts: new Table<PostFields>('post'),
    threads: new Table<{ member_ids: string[] }>('conversation'),
    messageReports: new Table<Omit<MessageReport, 'id'> & { company_id: string | null }>('report'),
    notices: new Table<Omit<Notice, 'id'> & { user_id: string }>('notice'),
    files: new Table<LocalFile>('file'),
  };
}

export type Store = ReturnType<typeof createStore>;
export type Row<Name extends keyof Store> =
  Store[Name] extends Table<infer Fields> ? Identified<Fields> : never;
