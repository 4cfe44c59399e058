import { nextStamp } from '@bmf/rules/merge';
import { completionObstacle, statusAfter } from '@bmf/rules/projectStatus';
import { SaveError, saving } from './errors.js';

const OBSTACLES = {
  no_entries: 'Log at least one entry first.',
  unfinished_entries: 'Finish every entry first.',
};

export async function projectTitle(tx, id) {
  const [row] = await tx.query("select server ->> 'title' as title from projects where id = $id", {
    id,
  });
  return row?.title ?? null;
}

function shownProject(row, queue) {
  const server = JSON.parse(row.server);
  const { waiting = 0, failed = 0 } = queue.totalsByProject().get(row.id) ?? {};
  const queued = queue.itemsOf(row.id).map((item) => item.kind);
  // The first entry starts a project too.
  const actions = row.entry_count > 0 ? ['start', ...queued] : queued;
  const status = actions.reduce(statusAfter, JSON.parse(row.answer)?.status ?? server.status);
  return {
    ...server,
    status,
    entryCount: row.entry_count,
    finishedCount: row.finished_count,
    waiting,
    failed,
    news: row.news,
    download: {
      ready: Boolean(row.pulled) && row.files_done === row.files_total,
      done: row.files_done,
      total: row.files_total,
    },
    refusal: status === 'done' ? null : JSON.parse(row.refusal),
  };
}

async function readProject(query, queue, id) {
  const [row] = await query('select * from projects where id = $id and server is not null', { id });
  return row ? shownProject(row, queue) : null;
}

export function createProjects({ store, newId, serverNow }) {
  const action = (kind) =>
    saving((id) =>
      store.write(async (tx) => {
        const project = await readProject(tx.query, tx.queue, id);
        if (!project)
          throw new SaveError('not_found', 'This project is no longer assigned to you.');
        if (statusAfter(project.status, kind) === project.status) return project;
        const obstacle = kind === 'complete' && completionObstacle(project);
        if (obstacle) throw new SaveError(obstacle, OBSTACLES[obstacle]);

        const updatedAt = nextStamp(serverNow(), project.updatedAt);
        tx.enqueue([{ id: newId(), kind, projectId: id, projectTitle: project.title, updatedAt }]);
        await tx.query('update projects set refusal = null where id = $id', { id });
        return readProject(tx.query, tx.queue, id);
      }),
    );

  return {
    list: () =>
      store.read(async (query, queue) => {
        const rows = await query(
          `select id, json_remove(server, '$.floorPlans') as server, answer, refusal, news, pulled,
             entry_count, finished_count, files_done, files_total
           from projects where projects.server is not null
           order by projects.server ->> 'plannedDate' nulls last, projects.server ->> 'title', id`,
        );
        return rows.map((row) => shownProject(row, queue));
      }),

    get: (id) => store.read((query, queue) => readProject(query, queue, id)),
    start: action('start'),
    complete: action('complete'),

    markSeen: (id) =>
      store.write(async (tx) => {
        const seen = await tx.query(
          'update projects set news = null where id = $id and news is not null returning id',
          { id },
        );
        if (seen.length > 0) tx.touch({ projectId: id });
      }),
  };
}
