// Letters that people read as accented, though Unicode gives them no decomposition.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', ς: 'σ' };
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Only the Latin, Greek and Cyrillic accents: in other scripts a mark makes another word.
const ACCENTS = /[\u0300-\u036f]/g;

// The fast path of `matchKey`, which runs hundreds of times for a page of scored rows.
const SINGLE_SPACED_ASCII = /^[!-~]+(?: [!-~]+)*$/;

/** What skills, cities and names are compared by. Case, accents and extra spaces go; punctuation stays. */
export function matchKey(text: string): string {
  if (SINGLE_SPACED_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The first name that stands in the list twice, in any spelling. */
export function repeatedName(list: readonly { name: string }[]): string | undefined {
  const keys = list.map(({ name }) => matchKey(name));
  return list.find(({ name }, index) => keys.indexOf(matchKey(name)) < index)?.name;
}

/** Returns the `items` whose `name` is not in `existing`, in any spelling. */
export function excludeExistingNames<Item extends { name: string }>(
  items: Item[],
  existing: { name: string }[] = [],
): Item[] {
  const existingKeys = new Set(existing.map(({ name }) => matchKey(name)));
  return items.filter(({ name }) => !existingKeys.has(matchKey(name)));
}
