import { clampStamp } from '@bmf/rules/merge';
import { retryDelayMs } from '@bmf/rules/queue';
import { asDeleted, isNewer, withCopy } from './entryRows.js';
import { keepSyncedPhotos } from './fileRecords.js';
import { addNotices } from './notices.js';
import { forgetSentWork, recordSentWork } from './sentWork.js';

const REFUSALS = [400, 403, 404, 409, 413, 415, 422];
const FAULTS_OF_THE_ITEM = [413, 415, 422];
const POSTPONED_MS = 15_000;

export const acknowledged = (item, body) => ({ item, type: 'acknowledged', body });

export const attemptFailed = (item, reason) => ({ item, type: 'attemptFailed', reason });

export const refused = (item, reason, details) => ({ item, type: 'refused', reason, ...details });

// Neither is the item's fault: it waits for a sign-in, or for the pull that follows a restore.
const mustWait = (status, body) => status === 401 || body?.code === 'cursor_reset';

/** Whether the API's error answer is one that trying again cannot mend. */
export const isRefusal = (status, body) => REFUSALS.includes(status) && !mustWait(status, body);

/** What the API's error answer means for an item. */
export function outcomeOfError(item, status, body) {
  const reason = body?.message ?? `The server answered ${status}`;
  if (mustWait(status, body)) return { item, type: 'postponed' };
  if (!isRefusal(status, body)) return attemptFailed(item, reason);
  return refused(item, reason, { status, body, ownFault: FAULTS_OF_THE_ITEM.includes(status) });
}

const copyIn = ({ item, body }) => (item.kind === 'photo' ? body.entry : body.label && body);

/**
 * A repeat from someone who has lost the project is answered without the entry. Its item stays
 * until a pull has taken the project away, or the screen would go back to the older copy.
 */
export function postponeIfUnseen(outcome, projectIds) {
  const { item, type, body } = outcome;
  if (type !== 'acknowledged' || !item.entryId || item.kind === 'delete') return outcome;
  const isUnseen = !body.held && !body.deleted && !copyIn(outcome);
  return isUnseen && projectIds.includes(item.projectId) ? { item, type: 'postponed' } : outcome;
}

async function acceptProjectAnswer(tx, { item, body }) {
  if (!body.status) return;
  // Shown until a later pull, as nothing says whether this or the stored copy is the newer.
  await tx.query('update projects set answer = $answer where id = $id and server is not null', {
    id: item.projectId,
    answer: JSON.stringify({ changeId: item.id, status: body.status }),
  });
}

function acceptCopy(tx, outcome) {
  const row = tx.row(outcome.item.entryId);
  const entry = copyIn(outcome);
  if (!row || !entry || row.deleted || !tx.state.projectIds.includes(row.projectId)) return;
  if (isNewer(entry, row)) tx.putRow(withCopy(row, entry));
}

/** Answers a delete, and also a repeat of any change to an entry that has since been deleted. */
function acceptTombstone(tx, { item, body }) {
  const row = tx.row(item.entryId);
  // A planner may have brought the entry back since.
  if (row && body.version >= row.version) tx.putRow(asDeleted(row, body.version));
}

async function storeAcknowledged(tx, outcomes, { now, at }) {
  const items = outcomes.map((outcome) => outcome.item);
  await tx.loadRows(items.map((item) => item.entryId));
  tx.dequeue(items);
  for (const outcome of outcomes) {
    const { kind, entryId } = outcome.item;
    if (kind === 'delete') tx.dequeue(tx.queue.itemsOf(entryId));
    if (!entryId) await acceptProjectAnswer(tx, outcome);
    else if (outcome.body.deleted) acceptTombstone(tx, outcome);
    else acceptCopy(tx, outcome);
  }
  await recordSentWork(
    tx,
    outcomes.map(({ item, body }) => ({
      ...item,
      held: Boolean(body.held),
      // As the server clamped it: offered again later, a stamp from the future would win anew.
      updatedAt: clampStamp(item.updatedAt, copyIn({ item, body })?.updatedAt ?? at),
    })),
  );
  const deletedIds = items.map((item) => item.entryId).filter((id) => tx.row(id)?.deleted);
  if (deletedIds.length > 0) await forgetSentWork(tx, deletedIds);
  const photoIds = items.filter((item) => item.kind === 'photo').map((item) => item.id);
  await keepSyncedPhotos(tx.query, photoIds, now);

  // One notice a project, which counts each entry once: when its last item has gone.
  const held = outcomes.filter(({ item, body }) => body.held && item.entryId);
  const heldEntries = new Map(held.map(({ item }) => [item.entryId, item]));
  await addNotices(
    tx,
    [...heldEntries.values()]
      .filter((item) => tx.queue.itemsOf(item.entryId).length === 0)
      .map(({ projectId, projectTitle, label }) => {
        return { id: `held ${projectId}`, kind: 'held', projectTitle, label, at };
      }),
  );
}

/** A refused delete or completion is undone on the screen, with the reason, not left waiting. */
const isUndone = ({ type, item, status }) =>
  type === 'refused' && (item.kind === 'delete' || (item.kind === 'complete' && status === 409));

async function storeUndone(tx, { item, reason: message, body }, at) {
  const { id, projectId, projectTitle, label } = item;
  tx.dequeue([item]);
  if (item.kind === 'delete') {
    await addNotices(tx, [{ id, kind: 'delete_refused', projectTitle, label, message, at }]);
  } else {
    await tx.query('update projects set refusal = $refusal where id = $projectId', {
      projectId,
      refusal: JSON.stringify({ message, entryIds: body?.entryIds ?? [] }),
    });
  }
}

function afterFailure(item, { type, reason, body, ownFault }, now) {
  if (type === 'postponed') return { nextTryAt: now + POSTPONED_MS };
  const attempts = item.attempts + 1;
  return type === 'refused'
    ? { attempts, reason, nextTryAt: null, refused: { ownFault, fields: body?.fields } }
    : { attempts, reason, nextTryAt: now + retryDelayMs(attempts) };
}

/** Stores what became of one request's items. `now` is the device's time, `at` the server's. */
export async function storeOutcomes(tx, allOutcomes, { now, at }) {
  // The person may have discarded an item while it was on its way.
  const outcomes = allOutcomes.filter(({ item }) => tx.queue.current(item));

  const accepted = outcomes.filter(({ type }) => type === 'acknowledged');
  if (accepted.length > 0) await storeAcknowledged(tx, accepted, { now, at });
  for (const outcome of outcomes.filter(isUndone)) await storeUndone(tx, outcome, at);

  const failures = outcomes.filter(({ type }) => type !== 'acknowledged');
  const failureOf = new Map(failures.map((failure) => [failure.item.id, failure]));
  tx.updateItems(
    failures.map((failure) => failure.item),
    (item) => afterFailure(item, failureOf.get(item.id), now),
  );
}
