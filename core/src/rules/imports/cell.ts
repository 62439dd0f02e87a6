/** A problem is returned, not thrown, because one file can have 50,000 of them. */
export interface CellResult<Value> {
  value: Value;
  problem?: string;
}

/** Captures the first 40 code points of a longer text, so that an excerpt never splits a surrogate pair. */
const LONG_TEXT = /^(.{40}).+$/su;
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/a|n\.a\.|none|null|unknown|tb[acd])$/i;

export function createProblem<Value>(value: Value, cell: string, explanation: string): CellResult<Value> {
  const excerpt = cell.replace(LONG_TEXT, '$1…');
  return { value, problem: `“${excerpt}” ${explanation}` };
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the apostrophe that CSV exports put before text that starts like a formula. */
export function unescapeFormula(cell: string): string {
  return cell.replace(/^'(?=[=+@-])/, '');
}

/** True for text that people type in place of an empty cell, such as "n/a". */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER.test(cell);
}
