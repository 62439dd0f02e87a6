import type { Profile, WorkRecord } from '@shoal/core/contract/profiles';
import escapeHtml from 'escape-html';
import { formatDate, formatDateRange, formatHours } from '@/lib/format';

const STYLE = `
  body { max-width: 46rem; margin: 2.5rem auto; padding: 0 1.25rem; font: 15px/1.5 system-ui, sans-serif; color: #18181b; overflow-wrap: anywhere }
  header { border-bottom: 3px solid #7b2cbf; padding-bottom: 1rem }
  h1, p { margin: 0 }
  h2, .kicker { font-size: 0.8rem; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: #7b2cbf }
  h2, .total, footer { margin: 2rem 0 0.25rem }
  .total strong { font-size: 1.75rem }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid #d4d4d8; text-align: left; vertical-align: top }
  tr > :last-child { padding-right: 0; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  th, footer { font-size: 0.85rem; color: #52525b }`;

function renderTable(title: string, headers: string[], rows: string[][]): string {
  if (rows.length === 0) return '';
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  const body = rows.map((cells) => renderRow('td', cells)).join('\n');
  return `<h2>${title}</h2><table><thead>${renderRow('th', headers)}</thead><tbody>${body}</tbody></table>`;
}

/** Returns a standalone HTML document for printing. */
export function renderWorkRecordPage(
  { display_name, headline, city }: Profile,
  record: WorkRecord,
  today: string,
): string {
  const skills = record.skills.map(({ name, hours }) => [name, formatHours(hours)]);
  const assignments = record.assignments.map(({ job_title, company_name, start_date, end_date, hours }) => [
    job_title,
    company_name,
    formatDateRange(start_date, end_date),
    formatHours(hours),
  ]);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Work record of ${escapeHtml(display_name)}</title>
<style>${STYLE}</style>
<header>
  <p class="kicker">Work record</p>
  <h1>${escapeHtml(display_name)}</h1>
  <p>${escapeHtml([headline, city].filter(Boolean).join(' · '))}</p>
</header>
<main>
  <p class="total"><strong>${formatHours(record.hours)}</strong> approved</p>
  ${renderTable('By skill', ['Skill', 'Hours'], skills)}
  ${renderTable('By assignment', ['Job', 'Employer', 'Dates', 'Hours'], assignments)}
</main>
<footer>
  Hours that employers had approved in Shoal by ${formatDate(today)}. An hour counts towards every skill that its job required.
</footer>
</html>`;
}
