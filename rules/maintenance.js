import dayjs from 'dayjs';

const DUE_SOON_MS = 30 * 24 * 3_600_000;

// Making a formatter takes a hundred times as long as using it.
const formatters = new Map();

/** The calendar date of `instant` in the firm's time zone. */
export function dateIn(timeZone, instant) {
  const format = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  if (!formatters.has(timeZone)) formatters.set(timeZone, new Intl.DateTimeFormat('en', format));
  const parts = formatters.get(timeZone).formatToParts(instant);
  const part = (type) => parts.find((each) => each.type === type).value;
  return `${part('year')}-${part('month')}-${part('day')}`;
}

export const nextDueDate = ({ lastDoneDate, intervalMonths }) =>
  lastDoneDate ? dayjs(lastDoneDate).add(intervalMonths, 'month').format('YYYY-MM-DD') : null;

export function maintenanceStatus(nextDue, today) {
  if (!nextDue) return 'unknown';
  if (today > nextDue) return 'overdue';
  return Date.parse(nextDue) - Date.parse(today) <= DUE_SOON_MS ? 'due_soon' : 'ok';
}

/** Unknown counts as overdue: nobody can show that the work was done. */
export function maintenanceCounts(statuses) {
  const count = (...wanted) => statuses.filter((status) => wanted.includes(status)).length;
  return { ok: count('ok'), dueSoon: count('due_soon'), overdue: count('overdue', 'unknown') };
}
