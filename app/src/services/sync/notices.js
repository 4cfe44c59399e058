/** Notices with one `id` merge into one, whose `count` is their sum. */
export async function addNotices(tx, notices) {
  if (notices.length === 0) return;
  await tx.query(
    `insert into notices
     select value ->> 'id', value, coalesce(value ->> 'count', 1) from json_each($notices) where true
     on conflict (id) do update set notice = excluded.notice, count = count + excluded.count`,
    { notices: JSON.stringify(notices) },
  );
  tx.touched.queue = true;
}

export const createNotices = ({ store }) => ({
  async list() {
    const rows = await store.query(
      "select notice, count from notices order by notice ->> 'at' desc, rowid desc",
    );
    return rows.map(({ notice, count }) => ({ ...JSON.parse(notice), count }));
  },

  dismiss: (id) =>
    store.write(async (tx) => {
      await tx.query('delete from notices where id = $id', { id });
      tx.touched.queue = true;
    }),
});
