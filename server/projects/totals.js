import { statusAfter } from '#rules/projectStatus';
import { preparedPatch } from '../database/prepared.js';
import { nextSeq } from '../database/write.js';
import { liveRecord } from '../entries/store.js';

const updateTotals = preparedPatch('projects', [
  ...['entryCount', 'finishedCount', 'latestEntryId', 'activityAt', 'status', 'seq', 'updatedAt'],
]);

const isCounted = (entry) => Number(Boolean(liveRecord(entry)));
const isFinished = (entry) => Number(liveRecord(entry)?.status === 'finished');

async function latestActivity(tx, project, entry, now) {
  if (liveRecord(entry)) return { latestEntryId: entry.id, activityAt: now };
  if (project.latestEntryId !== entry.id) return {};
  const newest = await tx
    .selectFrom('entries')
    .select(['id', 'createdAt'])
    .where('projectId', '=', project.id)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { latestEntryId: newest?.id, activityAt: newest?.createdAt };
}

/** Keeps a project's counts, latest activity and status in step with a change to an entry. */
export async function countEntryChange(tx, project, before, after, now) {
  const totals = {
    entryCount: project.entryCount + isCounted(after) - isCounted(before),
    finishedCount: project.finishedCount + isFinished(after) - isFinished(before),
    status: liveRecord(after) ? statusAfter(project.status, 'start') : project.status,
  };
  const tabletsMustKnow = Object.entries(totals).some(([name, value]) => value !== project[name]);
  const counted = {
    ...project,
    ...totals,
    ...(await latestActivity(tx, project, after, now)),
    ...(tabletsMustKnow && { seq: nextSeq(tx) }),
    ...(totals.status !== project.status && { updatedAt: now }),
  };
  await updateTotals(tx, project, counted);
  return counted;
}
