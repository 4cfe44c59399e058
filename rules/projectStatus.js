const TRANSITIONS = {
  start: { assigned: 'in_progress' },
  complete: { assigned: 'done', in_progress: 'done' },
  reopen: { done: 'in_progress' },
};

/** The status after `start`, `complete` or `reopen`; unchanged where the action does not apply. */
export const statusAfter = (status, action) => TRANSITIONS[action][status] ?? status;

/** The status once the technician is set or cleared, or null where clearing is refused. */
export function statusAfterAssigning(status, technicianId) {
  if (technicianId) return status === 'draft' ? 'assigned' : status;
  return status === 'draft' || status === 'assigned' ? 'draft' : null;
}

/** Why a project cannot be marked complete, or null when it can. */
export function completionObstacle({ entryCount, finishedCount }) {
  if (entryCount === 0) return 'no_entries';
  return finishedCount < entryCount ? 'unfinished_entries' : null;
}

export const openMarkerCount = ({ entryCount, finishedCount }) => entryCount - finishedCount;

export const isLate = ({ status, plannedDate }, today) =>
  status !== 'done' && Boolean(plannedDate) && plannedDate < today;
