import { profileRoutes } from '@shoal/core/contract/profiles';
import { type Area, implement } from '../platform/area';
import { readOwnProfile, saveOwnProfile } from './own-profile';
import { suggestCities, suggestSkills } from './suggestions';
import { readTalent } from './viewing';

export const profilesArea: Area = {
  endpoints: implement(profileRoutes, {
    mine: readOwnProfile,
    save: saveOwnProfile,
    get: readTalent,
    suggestSkills,
    suggestCities,
  }),
};
