import { nextStamp, touchedFields } from '@bmf/rules/merge';
import { documentRepository } from './documentRepository';
import { everyPage } from './everyPage';

const EXPORTS = {
  report: { path: 'report.pdf', mimeType: 'application/pdf' },
  csv: { path: 'entries.csv', mimeType: 'text/csv' },
};

/** The parts of the logbook that only the server has. */
export const logbookRepository = (api) => ({
  buildingEntries: (buildingId, filters) =>
    api.get(`/buildings/${buildingId}/entries`, { ...filters, order: 'newest' }),
  buildingProjects: (buildingId) => everyPage(api, '/projects', { buildingId }),
  history: (entryId, after) => api.get(`/entries/${entryId}/history`, { after }),

  /** Sends only what differs from `entry`, so that a technician's other edits stand. */
  async correct(entry, details) {
    const fields = touchedFields(entry, details);
    if (Object.keys(fields).length === 0) return;
    const updatedAt = nextStamp(Date.now() + (api.clockOffset() ?? 0), entry.updatedAt);
    await api.put(`/entries/${entry.id}`, { ...fields, projectId: entry.projectId, updatedAt });
  },
  sendBack: (entryId, comment) => api.post(`/entries/${entryId}/send-back`, { comment }),
  remove: (entryId, reason) => api.delete(`/entries/${entryId}`, { reason }),
  confirmPin: (entryId) => api.post(`/entries/${entryId}/confirm-pin`),

  /** Downloads a project's `report` or `csv`, then saves or shares it. */
  async export(kind, project, filters, options) {
    const { path, mimeType } = EXPORTS[kind];
    const documents = documentRepository(api);
    const url = `/api/projects/${project.id}/${path}`;
    const { uri, release } = await documents.open(url, { ...options, params: filters });
    await documents.save(uri, { title: project.title, mimeType }).finally(release);
  },

  // The server answers only once it has drawn the whole report.
  fileReport: (project, filters) =>
    api.post(`/projects/${project.id}/report`, filters, { replyMs: 10 * 60_000 }),
});
