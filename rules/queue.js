const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const ATTEMPTS_BEFORE_FAILED = 5;

/** How long an item waits after its `attempts`-th failure. */
export const retryDelayMs = (attempts) =>
  RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1];

export const hasFailed = (attempts) => attempts >= ATTEMPTS_BEFORE_FAILED;

/**
 * The number on the sync badge, from queue items `{ kind, entryId }`: waiting photos, changed
 * entries with no waiting photo, deletes and project actions.
 */
export function badgeCount(items) {
  const countedAlone = ({ kind }) => ['photo', 'delete', 'start', 'complete'].includes(kind);
  const alone = items.filter(countedAlone);
  const covered = new Set(alone.map((item) => item.entryId));
  const changed = new Set(items.map((item) => item.entryId).filter((id) => !covered.has(id)));
  return alone.length + changed.size;
}
