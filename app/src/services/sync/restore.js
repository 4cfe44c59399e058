import { photoPath } from '@bmf/rules/entryStatus';
import { statusAfter } from '@bmf/rules/projectStatus';
import { inheritedWork } from './inheritedWork.js';
import { Queue } from './queue.js';
import { makeDue } from './queueActions.js';

/** The server has gone back to a backup: remember what it had said, and pull from the start. */
export async function beginRestore(tx) {
  await tx.query(
    'insert or ignore into copies_before_restore select id, server from entries where server is not null',
  );
  await tx.query('update entries set version = 0');
  tx.setState({ cursor: '', restoring: true });
}

/** The copies from before, of the entries that the fresh pull brought otherwise or not at all. */
async function changedCopies(tx) {
  const rows = await tx.query(
    `select old.server from copies_before_restore as old join entries using (id)
     where not deleted and (version <> old.server ->> 'version'
       or entries.server ->> 'updatedAt' <> old.server ->> 'updatedAt'
       or entries.server ->> 'signature' <> old.server ->> 'signature'
       or entries.server ->> 'resentAt' is not old.server ->> 'resentAt')`,
  );
  return rows.map((row) => JSON.parse(row.server));
}

/** This tablet's own acknowledged items that the server may lack. It ignores those that it has. */
async function sentWorkInDoubt(tx, entryIds) {
  const rows = await tx.query(
    `select item, projects.server ->> 'status' as status
     from sent_work join projects on projects.id = project_id
     where entry_id is null or item ->> 'held' or item ->> 'kind' = 'delete'
       or entry_id in (select value from json_each($entryIds))
       or entry_id not in (select id from copies_before_restore join entries using (id) where not deleted)
     order by seq`,
    { entryIds: JSON.stringify(entryIds) },
  );
  return rows
    .map(({ item, status }) => ({ item: JSON.parse(item), status }))
    .filter(({ item, status }) => item.entryId || statusAfter(status, item.kind) !== status)
    .map(({ item }) => item);
}

/** Leaves out the photos that the server shows, and those whose file has left the tablet. */
async function withPhotosToOffer(tx, items, freshOf) {
  const isInSlot = (item) => freshOf(item.entryId)?.[`${item.slot}Photo`]?.id === item.id;
  const lacking = items.filter((item) => item.kind === 'photo' && !isInSlot(item));
  const rows = await tx.query(
    'select url from files where whole and url in (select value from json_each($urls))',
    { urls: JSON.stringify(lacking.map((item) => photoPath(item.id))) },
  );
  const heldUrls = new Set(rows.map((row) => row.url));
  const goneIds = new Set(lacking.map(({ id }) => id).filter((id) => !heldUrls.has(photoPath(id))));
  // This person's own marks go even so: the server may have their photo, or get it from another.
  const needsFile = (item) => item.kind === 'photo' || item.copy;
  return items.filter(
    (item) =>
      !(needsFile(item) && goneIds.has(item.photoId)) && !(item.kind === 'photo' && isInSlot(item)),
  );
}

/** Once the fresh pull is complete, queues the work that the restored server lacks. */
export async function offerAgain(tx, { newId }) {
  const oldCopies = await changedCopies(tx);
  const entryIds = oldCopies.map((entry) => entry.id);
  const sent = await sentWorkInDoubt(tx, entryIds);
  await tx.loadRows([...entryIds, ...sent.map((item) => item.entryId)]);
  const freshOf = (id) => (tx.row(id)?.version > 0 ? tx.row(id).server : null);

  const known = new Queue().with([...sent, ...tx.queue.items()]);
  const projects = await tx.query("select id, server ->> 'title' as title from projects");
  const titles = new Map(projects.map(({ id, title }) => [id, title]));
  const inherited = oldCopies
    .flatMap((old) => inheritedWork(old, freshOf(old.id), known.itemsOf(old.id), newId))
    .map((item) => ({ ...item, projectTitle: titles.get(item.projectId) }));

  // What was refused may only have lacked the work that now goes ahead of it.
  makeDue(tx, tx.queue.items());
  const offers = await withPhotosToOffer(tx, [...sent, ...inherited], freshOf);
  tx.enqueue(offers.filter((item) => !tx.queue.current(item)));
  for (const id of entryIds) tx.putRow({ ...tx.row(id), server: freshOf(id) });
  await tx.query('delete from copies_before_restore');
  tx.setState({ restoring: false });
}
