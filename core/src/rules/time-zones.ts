/** Zones that IANA has renamed or added, each with an older name that has the same offsets today. */
const OLDER_ZONE_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

/** Hermes uses the phone's own time zone database, which may predate `options.timeZone`. */
export function createDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch (error) {
    const olderName = OLDER_ZONE_NAMES.get(options.timeZone ?? '');
    if (!olderName) throw error;
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: olderName });
  }
}
