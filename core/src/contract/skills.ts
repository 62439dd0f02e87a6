import { z } from 'zod';
import { LIMITS } from '../limits';
import { AVAILABILITY_FITS, LOCATION_FITS } from '../rules/fit';
import { repeatedName } from '../rules/text';
import { text, wholeNumber } from './fields';

export const skillName = text(80);
export const TOP_LEVEL = 5;
export const LEVEL_NAMES = ['Beginner', 'Basic', 'Competent', 'Advanced', 'Expert'];
/** The level of a skill that is added or imported without one. */
export const DEFAULT_LEVEL = 3;
export const skillLevel = wholeNumber(1, TOP_LEVEL);

export function skillList<Skill extends z.ZodType<{ name: string }>>(
  skill: Skill,
  most: number,
): z.ZodArray<Skill> {
  return z
    .array(skill)
    .max(most, { error: `The limit is ${most} skills.`, abort: true })
    .superRefine((list, context) => {
      const name = repeatedName(list);
      if (name) context.addIssue({ code: 'custom', message: `${name} is listed twice.` });
    });
}

export const requiredSkills = skillList(
  z.object({ name: skillName, min_level: skillLevel }),
  LIMITS.jobSkills,
);

export const requiredSkill = z.object({ name: z.string(), min_level: z.number() });

const skillFit = requiredSkill.extend({ level: z.number().nullable(), certified: z.boolean() });

export const fit = z.object({
  score: z.number(),
  matched: z.array(skillFit),
  missing: z.array(skillFit),
  availability: z.enum(AVAILABILITY_FITS),
  location: z.enum(LOCATION_FITS),
});
