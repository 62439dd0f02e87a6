import type { profileRoutes } from '@shoal/core/contract/profiles';
import { LIMITS } from '@shoal/core/limits';
import { buildCvSuggestions } from '@shoal/core/rules/cv/suggestions';
import { splitLines, extractPhraseKeys } from '@shoal/core/rules/cv/phrases';
import { sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { HOUR_SECONDS, type RateLimit, spend } from '../platform/rate-limit';
import { extractCvText } from './cv-text';
import {
  findTopSpellings,
  selectJobSkillSpellings,
  PROFILE_CERTIFICATIONS,
  PROFILE_SKILLS,
  selectSharedSpellings,
} from './spellings';

const CV_UPLOAD_LIMIT: RateLimit = {
  name: 'cv_uploads',
  uses: LIMITS.cvsHourly,
  seconds: HOUR_SECONDS,
  refusal: `You can have ${LIMITS.cvsHourly} CVs read in an hour. Try again later.`,
};

export const parseCv: Handler<typeof profileRoutes.parseCv> = async (context) => {
  const { db, caller, upload } = context;
  await spend(context, CV_UPLOAD_LIMIT, caller.id);
  const lines = splitLines(await extractCvText(context, upload.bytes));

  const phraseKeys = sql`(select unnest(${sql.param(extractPhraseKeys(lines))}::text[]))`;
  const [skills, certifications] = await Promise.all([
    findTopSpellings(db, LIMITS.profileSkills, [
      selectJobSkillSpellings(caller, (key) => sql`${key} in ${phraseKeys}`),
      selectSharedSpellings(PROFILE_SKILLS, phraseKeys, caller),
    ]),
    findTopSpellings(db, LIMITS.certifications, [
      selectSharedSpellings(PROFILE_CERTIFICATIONS, phraseKeys, caller),
    ]),
  ]);
  return buildCvSuggestions(lines, { skills, certifications });
};
