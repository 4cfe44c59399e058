import { LIMITS } from '@bmf/rules/limits';

/** The planner's side of floor plans. A `file` is one that pickFiles gave. */
export const floorPlanRepository = (api) => ({
  list: async (buildingId) =>
    (await api.get('/floor-plans', { buildingId, limit: LIMITS.maxPageSize })).items,
  get: (id) => api.get(`/floor-plans/${id}`),
  pins: async (id) => (await api.get(`/floor-plans/${id}/pins`)).items,
  upload: (fields, file, options) =>
    api.upload('/floor-plans', [{ fields, part: file.part }], options),
  relabel: (id, floorLabel) => api.patch(`/floor-plans/${id}`, { floorLabel }),
  order: (buildingId, ids) => api.put(`/buildings/${buildingId}/floor-order`, { ids }),
  remove: (id) => api.delete(`/floor-plans/${id}`),
  revisions: async (id) => (await api.get(`/floor-plans/${id}/revisions`)).items,
  uploadRevision: (id, file, options) =>
    api.upload(`/floor-plans/${id}/revisions`, [{ part: file.part }], options),
  applyRevision: (id, revision) => api.post(`/floor-plans/${id}/revisions/${revision}/apply`),
});
