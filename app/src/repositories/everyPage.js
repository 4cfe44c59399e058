import { LIMITS } from '@bmf/rules/limits';

/** All the rows of one of the API's lists, for a screen that needs them whole. */
export async function everyPage(api, path, params) {
  const items = [];
  let after;
  do {
    const page = await api.get(path, { ...params, after, limit: LIMITS.maxPageSize });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return items;
}
