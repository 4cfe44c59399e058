import dayjs from 'dayjs';

const WEEK_DAYS = 7;

function byPlannedDate(today) {
  const horizon = dayjs(today).add(WEEK_DAYS, 'day').format('YYYY-MM-DD');
  return ({ status, late, plannedDate }) => {
    if (status === 'done') return { kind: 'done' };
    if (late) return { kind: 'late' };
    if (!plannedDate) return { kind: 'undated' };
    if (plannedDate === today) return { kind: 'today' };
    return plannedDate <= horizon
      ? { kind: 'week' }
      : { kind: 'month', value: plannedDate.slice(0, 'YYYY-MM'.length) };
  };
}

const byTechnician = ({ technicianId, technicianName }) =>
  technicianId
    ? { kind: 'technician', value: technicianId, name: technicianName }
    : { kind: 'nobody' };

/**
 * `projects`, in the server's `order`, with a heading before each group:
 * `{ id, kind, value?, name?, projects }`.
 */
export function withGroupHeadings(projects, order, today) {
  const groupOf = order === 'technician' ? byTechnician : byPlannedDate(today);
  const rows = [];
  let heading;
  for (const project of projects) {
    const group = groupOf(project);
    if (group.kind !== heading?.kind || group.value !== heading.value) {
      heading = { ...group, id: `before-${project.id}`, projects: [] };
      rows.push(heading);
    }
    heading.projects.push(project);
    rows.push(project);
  }
  return rows;
}

export const isHeading = (row) => 'projects' in row;

/** A done project is read-only until it is reopened. */
export const isAssignable = (project) => project.status !== 'done';

/** Whether a list's next page may hold more of `group` to assign. Done projects end a group. */
export function mayGoOn(group, { data, hasNextPage }) {
  const last = group.projects.at(-1);
  return hasNextPage && last.id === data.at(-1).id && isAssignable(last);
}

/** What the tablet of each technician among `projects` last said about them, most waiting first. */
export function tabletsOf(projects) {
  const tablets = new Map();
  for (const { technicianId: id, technicianName: name, arrival } of projects) {
    if (!id) continue;
    const tablet = tablets.get(id) ?? { id, name, projectCount: 0, readyCount: 0, waiting: 0 };
    tablet.projectCount += 1;
    tablet.readyCount += arrival?.readyOffline ? 1 : 0;
    tablet.waiting += arrival?.waiting ?? 0;
    tablet.lastSyncAt ??= arrival?.lastSyncAt;
    tablets.set(id, tablet);
  }
  return [...tablets.values()].sort((a, b) => b.waiting - a.waiting);
}
