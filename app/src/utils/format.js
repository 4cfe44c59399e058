import { MEGABYTE } from '@bmf/rules/limits';
import { getLocales } from 'expo-localization';

// The words are English, but a date is ordered as the device's region orders it.
const { languageCode, languageTag } = getLocales()[0];
const locale = languageCode === 'en' ? languageTag : 'en-GB';

const DAY = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };

function formatter(options) {
  const format = new Intl.DateTimeFormat(locale, options);
  return (value) => (value ? format.format(new Date(value)) : null);
}

/** For a calendar date, YYYY-MM-DD, which is the same day in every zone. */
export const formatDate = formatter({ ...DAY, timeZone: 'UTC' });
export const formatDateTime = formatter({ ...DAY, ...TIME });
export const formatUtcDateTime = formatter({ ...DAY, ...TIME, timeZone: 'UTC' });
export const formatTime = formatter({ ...TIME, second: '2-digit' });

export const formatBytes = (bytes) =>
  bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;
