import { profileRoutes } from '@shoal/core/contract/profiles';
import { type Area, implement } from '../platform/area';
import { declineAvailabilityOffer, readAvailabilityOffer } from './availability';
import { parseCv } from './cv';
import { listExpiringCertifications } from './expiring-certifications';
import { sendExpiryNotices } from './expiry';
import { readOwnProfile, saveOwnProfile, updateOwnProfile } from './own-profile';
import { suggestCities, suggestSkills } from './suggestions';
import { readTalent } from './viewing';
import { readOwnWorkRecord } from './work-record';

export const profilesArea: Area = {
  endpoints: implement(profileRoutes, {
    mine: readOwnProfile,
    save: saveOwnProfile,
    update: updateOwnProfile,
    parseCv,
    workRecord: readOwnWorkRecord,
    availabilityOffer: readAvailabilityOffer,
    declineAvailabilityOffer,
    expiringCertifications: listExpiringCertifications,
    get: readTalent,
    suggestSkills,
    suggestCities,
  }),
  daily: [sendExpiryNotices],
};
