import { withShownRevision } from '../buildings/plans.js';
import { readLogbookPage, selectLogbook } from '../entries/logbook.js';
import { oneOf } from '../http/scope.js';
import { selectProjects } from '../projects/queries.js';
import { timeWriter, WORDS } from './words.js';

// Small enough that reading a page never holds up another request.
const PAGE_SIZE = 200;

function describeFilters({ floorPlanId, status, search }, plans) {
  const given = (value) => value?.trim();
  const floor = plans.get(given(floorPlanId)?.toLowerCase());
  return [
    given(floorPlanId) && `floor ${floor?.floorLabel ?? 'of another building'}`,
    given(status) && `status ${WORDS[given(status)]}`,
    given(search) && `label contains “${given(search)}”`,
  ].filter(Boolean);
}

/**
 * What a report or a CSV is made of: the request's project, as the caller may see it, by the
 * logbook's filters. Whatever is to be refused is refused here, before a byte is sent.
 */
export async function openLogbook(request) {
  const { db, settings } = request.server;
  const project = await oneOf(selectProjects(db, request.caller), 'projects', request.params.id);
  const place = { projectId: project.id };
  const { entryCount } = await selectLogbook(request, place)
    .select(db.fn.countAll().as('entryCount'))
    .executeTakeFirstOrThrow();
  const planRows = await withShownRevision(request.visible('floorPlans'))
    .where('floorPlans.buildingId', '=', project.buildingId)
    .orderBy('position')
    .execute();
  const plans = new Map(planRows.map((plan) => [plan.id, plan]));

  async function* entries() {
    let page = { next: undefined };
    do {
      page = await readLogbookPage(request, place, { limit: PAGE_SIZE, after: page.next });
      // A plan that was added since the plans were read waits for the next report.
      yield* page.items.filter((entry) => plans.has(entry.floorPlanId));
    } while (page.next);
  }

  return {
    project,
    plans,
    entryCount,
    entries,
    filters: describeFilters(request.query, plans),
    madeAt: request.server.now(),
    timeZone: settings.timeZone,
    writeTime: timeWriter(settings.timeZone),
  };
}
