// Rules broken on purpose, each as `[file, the shipped text, what replaces it]`. This module is
// also the loader hook that applies one, so the shipped code has no switches.

const SYNC = 'app/src/services/sync';

export const BROKEN_RULES = {
  'a save is one transaction': [
    ['app/src/services/database/connection.js', "execAsync('begin immediate')", "execAsync('')"],
    ['app/src/services/database/connection.js', "execAsync('commit')", "execAsync('')"],
    ['app/src/services/database/migrations.js', 'await transaction(', 'await ((all) => all())('],
  ],
  'a late answer erases no edit': [[`${SYNC}/entryRows.js`, 'entry.version > row.version', 'true']],
  'a stamp is later than the last one seen': [
    ['rules/merge.js', 'lastSeen ? Date.parse(lastSeen) + 1 : 0', '0'],
  ],
  'Before goes ahead of After': [[`${SYNC}/queue.js`, "'before' ? 3 : 4", "'before' ? 4 : 3"]],
  'only the API acknowledges': [
    ['app/src/services/api/transport.js', 'Number.isNaN(serverTime) || isRedirect', 'false'],
    [
      'app/src/services/api/transport.js',
      'serverTime - clock.now()',
      'serverTime - clock.now() || 0',
    ],
    ['app/src/services/api/client.js', 'if (isCurrent()) await', 'if (reply.user) $&'],
    [`${SYNC}/puller.js`, 'hasMore = page.hasMore;', 'if (!page.cursor) return result; $&'],
    [
      `${SYNC}/requests.js`,
      'results.get(item.id) ?? {}',
      'results.get(item.id) ?? { status: 200, body: {} }',
    ],
  ],
  'a delete follows a send that had begun': [
    [`${SYNC}/entryEdits.js`, 'entry.items().find(isCreate).sendBegun', 'false'],
  ],
  'unsent work stays when its project leaves': [
    [
      `${SYNC}/scope.js`,
      'await tx.loadRows(unsentIds);',
      'tx.dequeue(tx.queue.items().filter((item) => item.projectId === id)); $&',
    ],
  ],
  'a repeat changes nothing': [
    ['server/sync/senders.js', 'if (changeId) await', 'if (false) await'],
  ],
  'no late write revives a deleted entry': [
    ['server/entries/submitChange.js', "if (entry.deletedAt) return 'entry_deleted';", ''],
    [
      'server/entries/applyChange.js',
      "kind === 'entry' ? !entry.deletedAt : Boolean(liveRecord(entry))",
      'true',
    ],
    ['server/entries/applyChange.js', 'deletedAt = entry.deletedAt', 'deletedAt = null'],
  ],
  'a tablet learns of a restore before it writes': [
    ['server/sync/senders.js', 'if (headers[CURSOR_HEADER])', 'if (false)'],
  ],
  'a newly assigned project arrives whole': [
    ['server/sync/sequence.js', "seq: eb('ranked.place', '+', base)", "seq: eb.ref('entries.seq')"],
  ],
};

let patches = [];

export function initialize(rule) {
  patches = BROKEN_RULES[rule];
}

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  for (const [file, shipped, broken] of patches.filter(([file]) => url.endsWith(`/${file}`))) {
    const source = String(loaded.source);
    if (!source.includes(shipped)) throw new Error(`${file} no longer has: ${shipped}`);
    loaded.source = source.replace(shipped, broken);
  }
  return loaded;
}
