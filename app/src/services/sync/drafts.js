import { saving } from './errors.js';

export const removeDraft = (query, key) => query('delete from drafts where key = $key', { key });

export async function draftPhotoIds(query) {
  const rows = await query('select ids.value as id from drafts, json_each(photo_ids) as ids');
  return rows.map((row) => row.id);
}

const valueOf = ([row]) => (row ? JSON.parse(row.value) : null);

export const createDrafts = ({ store: { query } }) => ({
  get: async (key) => valueOf(await query('select value from drafts where key = $key', { key })),

  /** The staged photos in `photoIds` are kept for as long as the draft is. */
  put: saving(async (key, value, { photoIds = [] } = {}) => {
    await query('insert or replace into drafts values ($key, $value, $photoIds)', {
      key,
      value: JSON.stringify(value),
      photoIds: JSON.stringify(photoIds),
    });
  }),

  async remove(key) {
    await removeDraft(query, key);
  },

  /** `[{ key, value }]`, last written first. `projectId` keeps those whose value has that one. */
  async list(projectId) {
    const rows = await query(
      `select key, value from drafts
       where $projectId is null or value ->> 'projectId' = $projectId order by rowid desc`,
      { projectId },
    );
    return rows.map(({ key, value }) => ({ key, value: JSON.parse(value) }));
  },
});

export const createPreferences = ({ store: { query } }) => ({
  get: async (key) =>
    valueOf(await query('select value from preferences where key = $key', { key })),

  async put(key, value) {
    await query('insert or replace into preferences values ($key, $value)', {
      key,
      value: JSON.stringify(value),
    });
  },
});
