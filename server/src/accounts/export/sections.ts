import { AS_TALENT_SEE_IT } from '@shoal/core/rules/stages';
import { type SQL, sql } from 'drizzle-orm';

export interface ExportSection {
  name: string;
  query: SQL;
  /** The unique sort key for keyset pagination. */
  keyColumns: string[];
}

/** One section per JSON file. Excludes what user `id` may not read, such as recruiters' notes and shortlists. */
export function buildExportSections(id: string): ExportSection[] {
  const defineSection = (name: string, keyColumns: string[], query: SQL): ExportSection => ({
    name,
    keyColumns,
    query,
  });
  const selectByUser = (table: string): SQL =>
    sql`select * from ${sql.identifier(table)} where user_id = ${id}`;
  const selectByAssignment = (table: string): SQL =>
    sql`select * from ${sql.identifier(table)} where assignment_id in (select id from assignments where talent_id = ${id})`;

  return [
    defineSection(
      'account',
      ['id'],
      sql`
      select users.id, email, display_name, role, companies.name as company, city, lat, lng, users.created_at,
        (select number from phones where user_id = users.id) as phone
      from users left join companies on companies.id = users.company_id where users.id = ${id}`,
    ),
    defineSection(
      'devices',
      ['id'],
      sql`select id, user_agent, created_at, last_used_at from sessions where user_id = ${id}`,
    ),
    defineSection('profile', ['user_id'], selectByUser('profiles')),
    defineSection('skills', ['name'], sql`select name, level from skills where user_id = ${id}`),
    defineSection(
      'certifications',
      ['id'],
      sql`select id, name, issuer, expires_on, file_url from certifications where user_id = ${id}`,
    ),
    defineSection(
      'pools',
      ['id'],
      sql`
      select pools.id, pools.name, companies.name as company, status, joined_at
      from pool_members join pools on pools.id = pool_id join companies on companies.id = pools.company_id
      where user_id = ${id}`,
    ),
    defineSection(
      'pool-invitations',
      ['id'],
      sql`
      select users.id, companies.name as company, display_name, city, headline, available_from, hours_per_week, remote_ok,
        (select json_object_agg(name, level) from skills where user_id = users.id) as skills
      from invitees join profiles using (user_id) join users on users.id = user_id
        join companies on companies.id = invitees.company_id
      where invitees.email = (select email from users where id = ${id})`,
    ),
    defineSection(
      'applications',
      ['job_id'],
      sql`
      select job_id, title, companies.name as company, ${JSON.stringify(AS_TALENT_SEE_IT)}::json ->> stage::text as status
      from pipeline_entries join jobs on jobs.id = job_id join companies on companies.id = jobs.company_id
      where talent_id = ${id} and known_to_talent`,
    ),
    defineSection(
      'assignments',
      ['start_date', 'id'],
      sql`
      select work.id, title, companies.name as company, work.start_date, work.end_date, work.time_zone,
        hourly_rate::text, work.currency, rates, overtime
      from assignments work join jobs on jobs.id = job_id join companies on companies.id = work.company_id
      where talent_id = ${id}`,
    ),
    defineSection('time-entries', ['work_date', 'id'], selectByAssignment('time_entries')),
    defineSection('expenses', ['spent_on', 'id'], selectByAssignment('expenses')),
    defineSection(
      'entry-history',
      ['seq'],
      sql`
      select history.* from entry_history history join (${selectByAssignment('time_entries')}) entry on entry.id = time_entry_id
      union all
      select history.* from entry_history history join (${selectByAssignment('expenses')}) entry on entry.id = expense_id`,
    ),
    defineSection(
      'event-answers',
      ['event_id'],
      sql`
      select event_id, title, starts_at, answer, answered_at
      from rsvps join events on events.id = event_id where user_id = ${id}`,
    ),
    defineSection(
      'news-read',
      ['post_id'],
      sql`
      select post_id, title from news_reads join news_posts on id = post_id
      where user_id = ${id} and published_at is not null`,
    ),
    defineSection(
      'messages',
      ['thread_id', 'seq'],
      sql`
      select thread_id, messages.seq, display_name as other_person, sender_id = ${id} as sent_by_you, body, sent_at, read_at
      from thread_members join messages using (thread_id) join users on users.id = other_id where user_id = ${id}`,
    ),
    defineSection(
      'blocked-people',
      ['id'],
      sql`select id, display_name from blocks join users on id = blocked_id where user_id = ${id}`,
    ),
    defineSection(
      'notices',
      ['seq'],
      sql`select seq, topic, title, body, created_at, read_at from notices where user_id = ${id}`,
    ),
    defineSection('alerts-turned-off', ['topic', 'channel'], selectByUser('muted_topics')),
  ];
}
