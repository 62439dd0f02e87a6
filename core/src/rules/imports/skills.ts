import type { ImportedPerson } from '../../contract/imports';
import { DEFAULT_LEVEL, LEVEL_NAMES, skillLevel, skillName, TOP_LEVEL } from '../../contract/skills';
import { LIMITS } from '../../limits';
import { matchKey } from '../text';
import { type CellResult, collapseWhitespace, createProblem } from './cell';

type Skill = ImportedPerson['skills'][number];

const LEVEL_WORDS: Record<string, number> = {
  ...Object.fromEntries(LEVEL_NAMES.map((name, index) => [name.toLowerCase(), index + 1])),
  intermediate: DEFAULT_LEVEL,
};

/** One skill. A separator does not count inside parentheses or inside a quoted name. */
const ITEM = / *(?:"(?:[^"]|"")*")?(?:\([^()]*\)|[^,;|•·、，；\t\n])*/g;
/** A slash separates only after a level, because names such as "CI/CD" contain one. */
const SLASH_AFTER_LEVEL = /(?<=[:=] ?\d| - \d|\d[)\]]) *\/(?! *\d)/g;
const NEEDS_QUOTES = /[,;|•·、，；"()]/;

const LEVEL = String.raw`(?:level ?)?(-?\d{1,2}(?:\.\d+|/10)?|${Object.keys(LEVEL_WORDS).join('|')})(?: ?/ ?${TOP_LEVEL})?`;
/** A bare trailing number is part of the name, as in "Python 3". */
const LEVEL_SUFFIX = new RegExp(String.raw`(?:[:=]| [-–—] ) ?${LEVEL}$|[(\[] ?${LEVEL} ?[)\]]$`, 'i');

function parseSkill(item: string): Skill {
  const match = LEVEL_SUFFIX.exec(item);
  const levelText = (match?.[1] ?? match?.[2])?.toLowerCase();
  const name = item.slice(0, match?.index).trim();
  return {
    name: /^".*"$/.test(name) ? name.slice(1, -1).replaceAll('""', '"').trim() : name,
    level: levelText ? (LEVEL_WORDS[levelText] ?? Number(levelText)) : DEFAULT_LEVEL,
  };
}

/** A skill that `cell` lists twice keeps its first spelling and its highest level. */
export function parseSkillsCell(cell: string): CellResult<Skill[]> {
  const items = (cell.replace(SLASH_AFTER_LEVEL, ',').match(ITEM) ?? [])
    .map(collapseWhitespace)
    .filter(Boolean);
  if (items.length > LIMITS.profileSkills)
    return { value: [], problem: `A person can have at most ${LIMITS.profileSkills} skills.` };

  const skillsByKey = new Map<string, Skill>();
  for (const item of items) {
    const skill = parseSkill(item);
    // A single digit is a level that a separator detached from its skill.
    if (!skillName.safeParse(skill.name).success || /^\d$/.test(item))
      return createProblem([], item, `needs a skill’s name, of at most ${skillName.maxLength} characters.`);
    if (!skillLevel.safeParse(skill.level).success)
      return createProblem([], item, `needs a level from 1 to ${TOP_LEVEL}.`);
    const key = matchKey(skill.name);
    const first = skillsByKey.get(key) ?? skill;
    skillsByKey.set(key, { name: first.name, level: Math.max(first.level, skill.level) });
  }
  return { value: [...skillsByKey.values()] };
}

/** The inverse of `parseSkillsCell`. */
export function formatSkillsCell(skills: Skill[]): string {
  const quoteName = (name: string): string =>
    NEEDS_QUOTES.test(name) ? `"${name.replaceAll('"', '""')}"` : name;
  return skills.map(({ name, level }) => `${quoteName(name)}:${level}`).join(', ');
}
