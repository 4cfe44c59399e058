import { keepPreviousData } from '@tanstack/react-query';
import { useApi, useRepositories } from '../../context/AccountContext';
import { logbookRepository } from '../../repositories/logbookRepository';
import { useFloorPlanRepository } from '../plans/useFloorPlans';
import { useProject } from '../projects/useProject';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

/** A project's entries, or without `projectId` a building's, newest first. */
export function useLogbook({ projectId, buildingId }, filters) {
  const { entries } = useRepositories();
  const logbook = logbookRepository(useApi());
  return usePagedQuery(
    ['entries', 'logbook', { projectId, buildingId, ...filters }],
    (after) =>
      projectId
        ? entries.list(projectId, { ...filters, after })
        : logbook.buildingEntries(buildingId, { ...filters, after }),
    { placeholderData: keepPreviousData },
  );
}

/** The projects and floor plans that a project's or a building's logbook covers. */
export function useLogbookScope({ projectId, buildingId }) {
  const logbook = logbookRepository(useApi());
  const floorPlans = useFloorPlanRepository();
  const project = useProject(projectId, { enabled: Boolean(projectId) }).data;
  const building = useLiveQuery(
    ['logbookScope', buildingId],
    () => Promise.all([logbook.buildingProjects(buildingId), floorPlans.list(buildingId)]),
    { enabled: Boolean(buildingId) },
  ).data;
  const [projects = [], plans = []] = project ? [[project], project.floorPlans] : (building ?? []);
  return { projects, plans };
}
