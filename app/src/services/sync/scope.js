import { expirePhotos } from './fileRecords.js';
import { addNotices } from './notices.js';

async function removeProject(tx, { id, title }, at) {
  const photos = await tx.query(
    `select server ->> '$.beforePhoto.id' as id from entries where project_id = $id
     union select server ->> '$.afterPhoto.id' from entries where project_id = $id
     union select item ->> 'photoId' from sent_work where project_id = $id`,
    { id },
  );
  await expirePhotos(tx.query, photos.map((photo) => photo.id).filter(Boolean));

  const entries = await tx.query(
    `update entries set server = null, version = 0, before_url = null, before_sha256 = null,
       status = null, floor_plan_id = null, created_at = null, pin = null
     where project_id = $id and server is not null returning id`,
    { id },
  );
  for (const entry of entries) tx.touch({ entryId: entry.id, projectId: id });
  const unsentIds = tx.queue
    .items()
    .filter((item) => item.projectId === id)
    .map((item) => item.entryId);
  await tx.loadRows(unsentIds);
  for (const entryId of unsentIds.filter(Boolean)) tx.putRow(tx.row(entryId));

  await tx.query('delete from sent_work where project_id = $id', { id });
  await tx.query('delete from plan_files where project_id = $id', { id });
  await tx.query(
    `update projects set server = null, answer = null, refusal = null, news = null, pulled = 0
     where id = $id`,
    { id },
  );
  tx.touch({ projectId: id });
  if (title) {
    const notice = { id: `removed ${id}`, kind: 'project_removed', projectTitle: title, at };
    await addNotices(tx, [notice]);
  }
}

/** After a complete pull, removes each project that is not in `projectIds`, but for unsent work. */
export async function settleScope(tx, projectIds, at) {
  await tx.flush();
  // Entries can come a page ahead of their project, which may then never come.
  const departed = await tx.query(
    `select id, server ->> 'title' as title from projects
     where id not in (select value from json_each($ids)) and (server is not null or
       (entry_count > 0 and exists
         (select 1 from entries where project_id = projects.id and entries.server is not null)))`,
    { ids: JSON.stringify(projectIds) },
  );
  for (const project of departed) await removeProject(tx, project, at);
  tx.setState({ projectIds });

  const returned = await tx.query(
    "delete from notices where id in (select 'removed ' || value from json_each($ids)) returning id",
    { ids: JSON.stringify(projectIds) },
  );
  if (returned.length > 0) tx.touched.queue = true;
}
