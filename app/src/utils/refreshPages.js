/**
 * A paged list read again, at a cost that does not grow with how far it has been scrolled. Only the
 * pages that `isWatched` picks are fetched (without any, the first). The rest are kept and marked
 * `isStale`, unless rows came or went above them: those are dropped, to load again when reached.
 */
export async function refreshPages(held, isWatched, fetchPage) {
  const watched = held.pages.filter(isWatched);
  if (watched.length === 0) watched.push(held.pages[0]);
  // One page more than is watched, for the rows that new ones push off the last.
  const reach = held.pages.indexOf(watched.at(-1)) + 1;
  const byCursor = new Map(held.pageParams.map((cursor, index) => [cursor, held.pages[index]]));

  const pages = [];
  const pageParams = [];
  let [cursor] = held.pageParams;
  do {
    const known = byCursor.get(cursor);
    if (!known && pages.length > reach) break;
    const isKept = known && !watched.includes(known);
    pages.push(isKept ? { ...known, isStale: true } : await fetchPage(cursor));
    pageParams.push(cursor);
    cursor = pages.at(-1).next;
  } while (cursor && pages.length < held.pages.length);

  return { pages: withoutMovedRows(pages), pageParams };
}

/** A row that has moved to a fresh page is no longer where a stale one says. */
function withoutMovedRows(pages) {
  const freshIds = new Set(
    pages.flatMap(({ isStale, items }) => (isStale ? [] : items.map(({ id }) => id))),
  );
  return pages.map((page) =>
    page.isStale ? { ...page, items: page.items.filter(({ id }) => !freshIds.has(id)) } : page,
  );
}
