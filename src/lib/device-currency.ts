import { isCurrency } from '@shoal/core/rules/money';
import timeZones from '@vvo/tzdb/raw-time-zones.json';
import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';

const FALLBACK_CURRENCY = 'USD';
const CURRENCY_BY_COUNTRY: Partial<Record<string, string>> = countryToCurrency;

/** A zone's `group` includes its deprecated names, which a browser may report. */
function findCountryCode(timeZone: string): string | undefined {
  const zone =
    timeZones.find(({ name }) => name === timeZone) ??
    timeZones.find(({ group }) => group.includes(timeZone));
  return zone?.countryCode;
}

/**
 * A phone reports its currency, and a browser does not. `timeZone` takes precedence over the locale's region,
 * because browsers in many countries are set to en-US.
 */
export function getDeviceCurrency(timeZone: string): string {
  const { currencyCode, regionCode } = getLocales()[0];
  const countryCode = findCountryCode(timeZone) ?? regionCode;
  const currency = currencyCode ?? (countryCode && CURRENCY_BY_COUNTRY[countryCode]);
  return currency && isCurrency(currency) ? currency : FALLBACK_CURRENCY;
}
