import { jobRoutes } from '@shoal/core/contract/jobs';
import { blockRoutes } from '@shoal/core/contract/messages';
import { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { phoneRoutes } from '@shoal/core/contract/notices';
import { profileRoutes } from '@shoal/core/contract/profiles';
import { defineEndpoint } from './endpoint';

const EMPTY_LIST_ROUTES = [
  blockRoutes.list,
  jobRoutes.skillGaps,
  missingTimeRoutes.list,
  missingTimeRoutes.listNotWorked,
  profileRoutes.expiringCertifications,
];

/** Reads that screens make for features that the in-memory API does not model. Each returns its empty result. */
export const emptyReadEndpoints = [
  ...EMPTY_LIST_ROUTES.map((route) => defineEndpoint(route, () => ({ items: [], next_cursor: null }))),
  defineEndpoint(phoneRoutes.read, () => ({ offered: false, number: null })),
  defineEndpoint(profileRoutes.availabilityOffer, () => ({ offer: null })),
];
