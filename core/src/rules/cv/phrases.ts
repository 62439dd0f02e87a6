import { matchKey } from '../text';

const MAX_PHRASE_WORDS = 5;
const MAX_PHRASE_LENGTH = 80;

/** A name of one or two letters (C, R, Go) is also an initial or a common word, so it must be a whole list item. */
const SHORT_NAME = /^\p{L}{1,2}$/u;

/** Product names that are also English words ("rust removal"). They must be capitalized or a whole list item. */
const HOMONYMS = ['angular', 'excel', 'react', 'ruby', 'rust', 'sap'];

/** Includes the punctuation of .NET, C++ and C#. */
const WORD = /\.?[\p{L}\p{M}\p{N}]+[+#]*/gu;
const CLAUSE_SEPARATOR = /[,;|•·]/;
const ITEM_SEPARATOR = /[,;|•·:/()\t]| and /;

/** Returns the non-empty lines of `text`, without bullets, ligatures, soft hyphens or control characters. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/\u00AD\n?/g, '')
    .replace(/\u2010/g, '-')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\p{Co}\u200B\uFEFF]/gu, ' ')
    .split('\n')
    .map((line) => line.replace(/^[\s•·▪■●◦○►➢✓*–-]+/, '').trim())
    .filter((line) => line !== '');
}

/** Returns every sequence of 1 to `MAX_PHRASE_WORDS` consecutive words in `clause`. */
function extractNgrams(clause: string): string[] {
  const words = [...clause.matchAll(WORD)];
  return words.flatMap((firstWord, index) =>
    words.slice(index, index + MAX_PHRASE_WORDS).map((lastWord) => {
      const endIndex = lastWord.index + lastWord[0].length;
      const ngram = clause.slice(firstWord.index, endIndex);
      return ngram.includes('(') && clause[endIndex] === ')' ? `${ngram})` : ngram;
    }),
  );
}

/** Returns the distinct match keys of the phrases in `lines` that could be a skill or certification name. */
export function extractPhraseKeys(lines: readonly string[]): string[] {
  const text = lines.join('\n');
  // A hyphen at the end of a line may or may not be part of the word.
  const textVariants = new Set([text.replaceAll('-\n', ''), text.replaceAll('-\n', '-')]);
  const ngramKeys = [...textVariants]
    .flatMap((variant) => matchKey(variant).split(CLAUSE_SEPARATOR))
    .flatMap(extractNgrams);
  const listItemKeys = lines.flatMap((line) => line.replace(/\.$/, '').split(ITEM_SEPARATOR)).map(matchKey);
  const capitalizedKeys = new Set(text.match(/\p{Lu}\p{L}+/gu)?.map(matchKey));
  const isAmbiguous = (key: string): boolean =>
    SHORT_NAME.test(key) || (HOMONYMS.includes(key) && !capitalizedKeys.has(key));
  return [
    ...new Set([
      ...ngramKeys.filter((key) => key.length <= MAX_PHRASE_LENGTH && !isAmbiguous(key)),
      ...listItemKeys.filter(isAmbiguous),
    ]),
  ];
}
