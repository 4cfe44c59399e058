export function recordSentWork(tx, items) {
  return tx.query(
    `insert or replace into sent_work
     select value ->> 'seq', value ->> 'projectId', value ->> 'entryId', value
     from json_each($items)`,
    { items: JSON.stringify(items.filter((item) => tx.state.projectIds.includes(item.projectId))) },
  );
}

/** For deleted entries, which a restored server must not be offered again. */
export function forgetSentWork(tx, entryIds) {
  return tx.query(
    `delete from sent_work where entry_id in (select value from json_each($entryIds))
       and item ->> 'kind' <> 'delete' and not item ->> 'held'`,
    { entryIds: JSON.stringify(entryIds) },
  );
}
