import dayjs from 'dayjs';

const DUE_SOON_DAYS = 30;

const later = (date, amount, unit) => dayjs(date).add(amount, unit).format('YYYY-MM-DD');

/** The calendar date of `instant` in the firm's time zone. */
export function dateIn(timeZone, instant) {
  const format = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const parts = new Intl.DateTimeFormat('en', format).formatToParts(instant);
  const part = (type) => parts.find((each) => each.type === type).value;
  return `${part('year')}-${part('month')}-${part('day')}`;
}

export const nextDueDate = ({ lastDoneDate, intervalMonths }) =>
  lastDoneDate ? later(lastDoneDate, intervalMonths, 'month') : null;

export function maintenanceStatus(nextDue, today) {
  if (!nextDue) return 'unknown';
  if (today > nextDue) return 'overdue';
  return nextDue <= later(today, DUE_SOON_DAYS, 'day') ? 'due_soon' : 'ok';
}

/** Unknown counts as overdue: nobody can show that the work was done. */
export function maintenanceCounts(statuses) {
  const count = (...wanted) => statuses.filter((status) => wanted.includes(status)).length;
  return { ok: count('ok'), dueSoon: count('due_soon'), overdue: count('overdue', 'unknown') };
}
