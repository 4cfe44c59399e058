import { asDeleted, isNewer, newRow, withCopy } from './entryRows.js';
import { makeDue } from './queueActions.js';
import { forgetSentWork } from './sentWork.js';

/** What a technician would want to hear has changed. */
const briefOf = ({ title, instructions, plannedDate, building, floorPlans }) =>
  JSON.stringify([
    [title, instructions, plannedDate],
    [building.name, building.street, building.postcode, building.city],
    floorPlans.map((plan) => [plan.imageUrl, plan.floorLabel]),
  ]);

function newsOf(project, stored) {
  if (project.status === 'done') return null;
  const known = JSON.parse(stored?.server ?? null);
  if (!known) return 'new';
  const hasChanged = known.status === 'done' || briefOf(known) !== briefOf(project);
  return stored.news ?? (hasChanged ? 'changed' : null);
}

const planFilesOf = ({ id, floorPlans }) =>
  floorPlans
    .flatMap((plan) => [
      { url: plan.imageUrl, sha256: plan.imageSha256 },
      ...(plan.detail?.tiles ?? []),
    ])
    .map(({ url, sha256 }) => [id, url, sha256]);

export async function storeProjects(tx, projects) {
  if (projects.length === 0) return;
  const ids = JSON.stringify(projects.map((project) => project.id));
  const stored = await tx.query(
    'select id, server, news from projects where id in (select value from json_each($ids))',
    { ids },
  );
  const storedById = new Map(stored.map((row) => [row.id, row]));
  const rows = projects.map((project) => [project, newsOf(project, storedById.get(project.id))]);
  // A project is not ready again until the pull that brought it is complete.
  await tx.query(
    `insert into projects (id, server, news)
     select value ->> '$[0].id', value ->> 0, value ->> 1 from json_each($rows) where true
     on conflict (id) do update set server = excluded.server, news = excluded.news, pulled = 0`,
    { rows: JSON.stringify(rows) },
  );
  await tx.query('delete from plan_files where project_id in (select value from json_each($ids))', {
    ids,
  });
  await tx.query(
    `insert or ignore into plan_files
     select value ->> 0, value ->> 1, value ->> 2 from json_each($files)`,
    { files: JSON.stringify(projects.flatMap(planFilesOf)) },
  );
  for (const { id } of projects) tx.touch({ projectId: id });
  // Work that was refused for want of its project can go now.
  const arrivedIds = new Set(JSON.parse(ids).filter((id) => !storedById.get(id)?.server));
  makeDue(
    tx,
    tx.queue.items().filter((item) => arrivedIds.has(item.projectId)),
  );
  tx.setState({ projectIds: [...new Set([...tx.state.projectIds, ...JSON.parse(ids)])] });
}

/** A sign-in can outlive its database, as the keychain does a reinstall, so count on from here. */
function passUsedLabels(tx, entries, labelCode) {
  const used = entries
    .map((entry) => entry.label.split('-'))
    .filter(([code]) => code === labelCode)
    .map(([, counter]) => Number(counter) || 0);
  const highest = Math.max(0, ...used);
  if (highest > (tx.state.labelCounters[labelCode] ?? 0)) {
    tx.setState({ labelCounters: { ...tx.state.labelCounters, [labelCode]: highest } });
  }
}

export async function storeEntries(tx, { entries, deletedEntryIds }, labelCode) {
  await tx.loadRows([...entries.map((entry) => entry.id), ...deletedEntryIds]);
  for (const entry of entries) {
    const row = tx.row(entry.id) ?? newRow(entry.id, entry.projectId);
    // An equal version may differ in what it only quotes, such as its author's name.
    const isCurrent = entry.version === row.version && !row.deleted;
    if (isCurrent || isNewer(entry, row)) tx.putRow(withCopy(row, entry));
  }
  const deletedIds = deletedEntryIds.filter((id) => tx.row(id));
  for (const id of deletedIds) tx.putRow(asDeleted(tx.row(id), 0));
  // After a restore, an entry may have been deleted without the work that the server had lost.
  if (deletedIds.length > 0 && !tx.state.restoring) await forgetSentWork(tx, deletedIds);
  passUsedLabels(tx, entries, labelCode);
}
