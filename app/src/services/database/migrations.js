import { NewerFormatError } from './errors.js';

// Tablets open old databases with work waiting in them: add a step, and never edit one.
const MIGRATIONS = [
  `
  create table state (key text primary key, value text not null) without rowid;
  create table preferences (key text primary key, value text not null) without rowid;
  create table drafts (key text primary key, value text not null, photo_ids text not null);
  create table notices (id text primary key, notice text not null, count integer not null);

  -- "server" is the server's copy, and null once the project has left this tablet.
  create table projects (
    id text primary key,
    server text,
    answer text,
    refusal text,
    news text,
    pulled integer not null default 0,
    entry_count integer not null default 0,
    finished_count integer not null default 0,
    files_done integer not null default 0,
    files_total integer not null default 0
  );

  -- The columns from "status" on index what the screen shows, and are null for a hidden entry.
  create table entries (
    id text primary key,
    project_id text not null,
    label text,
    server text,
    version integer not null,
    deleted integer not null,
    before_url text,
    before_sha256 text,
    status text,
    floor_plan_id text,
    created_at text,
    pin text
  );
  create index entries_by_project on entries (project_id, created_at, id);
  create index entries_awaiting_after on entries (project_id, before_url, before_sha256)
    where before_url is not null;

  create trigger count_new_entry after insert on entries begin
    insert into projects (id, entry_count, finished_count)
      values (new.project_id, new.status is not null, new.status is 'finished')
      on conflict (id) do update set
        entry_count = entry_count + excluded.entry_count,
        finished_count = finished_count + excluded.finished_count;
  end;
  create trigger count_changed_entry after update of status on entries
    when old.status is not new.status begin
    update projects set
      entry_count = entry_count + (new.status is not null) - (old.status is not null),
      finished_count = finished_count + (new.status is 'finished') - (old.status is 'finished')
      where id = new.project_id;
  end;
  create trigger count_removed_entry after delete on entries begin
    update projects set
      entry_count = entry_count - (old.status is not null),
      finished_count = finished_count - (old.status is 'finished')
      where id = old.project_id;
  end;

  create table queue (seq integer primary key, item text not null);

  -- Acknowledged items, kept to be offered again if the server is restored from a backup.
  create table sent_work (
    seq integer primary key,
    project_id text not null,
    entry_id text,
    item text not null
  );
  create index sent_work_by_entry on sent_work (entry_id);
  create table copies_before_restore (id text primary key, server text not null);

  -- A row comes before its file and goes after it, so a crash leaves no file unaccounted for.
  create table files (
    url text primary key,
    kind text not null,
    whole integer not null,
    expires_at integer not null
  ) without rowid;
  create index files_by_expiry on files (expires_at);

  create table plan_files (
    project_id text not null,
    url text not null,
    sha256 text not null,
    primary key (project_id, url)
  ) without rowid;

  create view wanted_files as
    select project_id, url, sha256, 'plan' as kind from plan_files
    union all
    select project_id, before_url, before_sha256, 'photo' from entries where before_url is not null;

  -- The files themselves, in a browser.
  create table blobs (path text primary key, bytes blob not null);
  `,
  // A browser now keeps its files outside the database.
  'alter table blobs rename to format_one_files',
  // Pins and searches read the index alone, as the server's copy makes each row large.
  `
  drop index entries_by_project;
  create index entries_by_project
    on entries (project_id, created_at, id, label, status, floor_plan_id, pin);
  `,
];

export function migrate(connection, migrations = MIGRATIONS) {
  return connection.use(async ({ query, exec, transaction }) => {
    const [{ user_version: format }] = await query('pragma user_version');
    if (format > migrations.length) throw new NewerFormatError();
    if (format === migrations.length) return;
    await transaction(async () => {
      for (const step of migrations.slice(format)) await exec(step);
      // A pragma takes no parameters.
      await exec(`pragma user_version = ${migrations.length}`);
    });
  });
}
