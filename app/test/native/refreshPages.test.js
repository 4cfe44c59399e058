import { refreshPages } from '../../src/utils/refreshPages';

const PAGE_SIZE = 3;
const upTo = (count) => Array.from({ length: count }, (_, n) => ({ id: `row ${n}`, rank: n + 1 }));

/** A server that pages `rows` by their rank, and a list that has loaded them all. */
function listOf(rows) {
  const fetchPage = jest.fn((after = -1) => {
    const rest = rows.filter(({ rank }) => rank > after).sort((a, b) => a.rank - b.rank);
    const items = rest.slice(0, PAGE_SIZE).map((row) => ({ ...row }));
    return { items, next: rest.length > PAGE_SIZE ? items.at(-1).rank : null };
  });
  const held = { pages: [fetchPage()], pageParams: [undefined] };
  while (held.pages.at(-1).next) {
    held.pageParams.push(held.pages.at(-1).next);
    held.pages.push(fetchPage(held.pageParams.at(-1)));
  }
  return async function refresh(...ids) {
    fetchPage.mockClear();
    const isWatched = ({ items }) => items.some(({ id }) => ids.includes(id));
    const { pages } = await refreshPages(held, isWatched, fetchPage);
    const shown = pages.flatMap(({ items }) => items);
    return { pages, shown, requests: fetchPage.mock.calls.length };
  };
}

test('only the watched pages are read again, and the others are kept as stale', async () => {
  const rows = upTo(150);
  const refresh = listOf(rows);
  rows[100].note = 'edited';
  const { pages, shown, requests } = await refresh('row 100');
  expect(requests).toBe(1);
  expect(shown).toEqual(rows);
  expect(pages.filter(({ isStale }) => isStale)).toHaveLength(49);
});

test('a new first row costs two pages, and leaves no gap', async () => {
  const rows = upTo(150);
  const refresh = listOf(rows);
  rows.unshift({ id: 'new', rank: 0 });
  const { pages, shown, requests } = await refresh();
  expect(requests).toBe(2);
  expect(shown).toEqual(rows.slice(0, 6));
  expect(pages.at(-1).next).toBe(5);
});

test('a watched row far down stays listed when rows shift above it', async () => {
  const rows = upTo(30);
  const refresh = listOf(rows);
  rows.unshift({ id: 'new', rank: 0 });
  expect((await refresh('row 0', 'row 20')).shown).toEqual(rows.slice(0, 24));
});

test('a row that has moved into view is listed once', async () => {
  const rows = upTo(9);
  const refresh = listOf(rows);
  rows[0].rank = 4.5;
  const { shown } = await refresh('row 4');
  expect(shown.map(({ rank }) => rank)).toEqual([2, 3, 4, 4.5, 5, 6, 7, 8]);
});
