import type { Sample } from '../sample';
import { ACCOUNT_SAMPLES } from './accounts';
import { COMPANY_SAMPLES } from './companies';
import { ENTRY_SAMPLES } from './entries';
import { EVENT_AND_NEWS_SAMPLES } from './events-and-news';
import { HIRING_SAMPLES } from './hiring';
import { IMPORT_SAMPLES } from './imports';
import { MESSAGING_SAMPLES } from './messaging';
import { PAY_SAMPLES } from './pay';
import { POOL_SAMPLES } from './pools';

const ALL_SAMPLES = [
  ...ACCOUNT_SAMPLES,
  ...COMPANY_SAMPLES,
  ...POOL_SAMPLES,
  ...IMPORT_SAMPLES,
  ...HIRING_SAMPLES,
  ...ENTRY_SAMPLES,
  ...PAY_SAMPLES,
  ...EVENT_AND_NEWS_SAMPLES,
  ...MESSAGING_SAMPLES,
];

/** One sample per route. Reads come first, while the scenario's own records are on the first page of every list. */
export const SAMPLES: Sample[] = [
  ...ALL_SAMPLES.filter(({ route }) => route.method === 'GET'),
  ...ALL_SAMPLES.filter(({ route }) => route.method !== 'GET'),
];
