import { profileRoutes } from '@shoal/core/contract/profiles';
import { type Area, implement } from '../platform/area';
import { readOwnProfile, saveOwnProfile } from './own-profile';

export const profilesArea: Area = {
  endpoints: implement(profileRoutes, { mine: readOwnProfile, save: saveOwnProfile }),
};
