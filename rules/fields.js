import { mixed } from 'yup';

// Each builder tidies a value as people type it and refuses the rest. They start from `mixed`
// because yup's own casts guess: its number() reads "1 10" as 110.

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL = /^[^\s@<>,;]+@[^\s@<>,;]+\.[^\s@<>,;]+$/;
const INSTANT = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
// NUL and half a surrogate pair cannot be stored as text.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const isString = (value) => typeof value === 'string';

/** An optional field: blank is null, `read` tidies typed text, `isValid` judges the result. */
function field(message, isValid, read = (typed) => typed) {
  return mixed()
    .nullable()
    .transform((value) => {
      if (!isString(value)) return value;
      const typed = value.trim();
      return typed === '' ? null : read(typed);
    })
    .test('form', message, (value) => value == null || isValid(value));
}

export const matching = (pattern, message, read) =>
  field(message, (value) => isString(value) && pattern.test(value), read);

export const text = (maxLength, tooLong = `Use at most ${maxLength} characters`) =>
  field('Enter text', isString, (typed) => typed.normalize('NFC').replace(/\r\n?/g, '\n'))
    .test('storable', 'Remove the hidden control character', (value) => {
      return !isString(value) || !UNSTORABLE.test(value);
    })
    .test('length', tooLong, (value) => {
      return !isString(value) || value.length <= maxLength || [...value].length <= maxLength;
    });

/** `unit` is the word that people type after the number, as in "110 mm". */
export function wholeNumber(message, isAllowed, unit = '') {
  const typedNumber = new RegExp(`^(\\d+)\\s*(?:${unit})?$`, 'i');
  return field(
    message,
    (value) => Number.isInteger(value) && isAllowed(value),
    (typed) => Number(typedNumber.exec(typed.normalize('NFKC'))?.[1]),
  );
}

export const between = (least, most) => (value) => value >= least && value <= most;

export const choice = (options, message = `Choose one of: ${options.join(', ')}`) =>
  field(message, (value) => options.includes(value));

export const flag = () =>
  field(
    'Use true or false',
    (value) => typeof value === 'boolean',
    (typed) => (['true', 'false'].includes(typed) ? typed === 'true' : typed),
  );

const lowerCase = (typed) => typed.toLowerCase();

export const isUuid = (value) => isString(value) && UUID.test(value);

export const uuid = () => matching(UUID, 'Use a UUID', lowerCase);

export const sha256 = () => matching(/^[0-9a-f]{64}$/, 'Use a SHA-256 in hexadecimal', lowerCase);

export const email = () =>
  field(
    'Enter an email address, such as name@example.com',
    (value) =>
      isString(value) && value.length <= 254 && EMAIL.test(value) && !UNSTORABLE.test(value),
    (typed) => lowerCase(typed.normalize('NFC')),
  );

// A day past the month's end would roll over into the next month.
const isCalendarDate = (value) =>
  isString(value) &&
  /^(?!00)\d{4}-\d\d-\d\d$/.test(value) &&
  new Date(value).getUTCDate() === Number(value.slice(8));

export const calendarDate = () => field('Enter a real date as YYYY-MM-DD', isCalendarDate);

const isInstant = (value) =>
  isString(value) && isCalendarDate(INSTANT.exec(value)?.[1]) && !Number.isNaN(Date.parse(value));

/** Comes out in UTC with milliseconds, so that stamps compare as text. */
export const instant = () =>
  field('Use an ISO 8601 time with its zone, such as 2027-01-31T09:30:00Z', isInstant, (typed) =>
    isInstant(typed) ? new Date(typed).toISOString() : typed,
  );

export const clampFraction = (value) => Math.min(1, Math.max(0, value));

export const fraction = () =>
  field('Use a number from 0 to 1', Number.isFinite, Number).transform((value) =>
    Number.isFinite(value) ? clampFraction(value) : value,
  );

/** Never trimmed: a space is a character of the password. */
export const password = (leastLength = 1) =>
  mixed()
    .transform((value) => (value === '' ? null : value))
    .required('Enter a password')
    .test('text', 'Enter a password', isString)
    .test(
      'short',
      `Use at least ${leastLength} characters`,
      (value) => value?.length >= leastLength,
    )
    .test('long', 'Use at most 200 characters', (value) => value?.length <= 200);
