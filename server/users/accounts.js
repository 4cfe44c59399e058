import { randomUUID } from 'node:crypto';
import { LIMITS } from '#rules/limits';
import { hashSecret, newSecret } from '../auth/secrets.js';
import { columnsOf } from '../database/prepared.js';
import { anyRow } from '../database/search.js';

const READABLE = [
  'id',
  'email',
  'name',
  'role',
  'isAdmin',
  'organisationId',
  'active',
  'createdAt',
];
const INVITATION_MS = LIMITS.invitationDays * 24 * 60 * 60_000;

export const presentUser = (user) => ({
  ...columnsOf(user, READABLE),
  invited: !user.passwordHash,
});

export const needsSetup = async (db) => !(await anyRow(db.selectFrom('users')));

export const findUserBy = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const createUser = (tx, fields, now) =>
  tx
    .insertInto('users')
    .values({ ...fields, id: randomUUID(), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (tx, id, fields) =>
  tx.updateTable('users').set(fields).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

export const NO_INVITATION = { inviteHash: null, inviteExpiresAt: null };

export const setPassword = (tx, id, passwordHash) =>
  updateUser(tx, id, { passwordHash, ...NO_INVITATION });

/** Gives a user a single-use link to set a password, in place of any earlier link. */
export async function inviteUser(tx, id, { publicUrl, now }) {
  const inviteToken = newSecret();
  const user = await updateUser(tx, id, {
    inviteHash: hashSecret(inviteToken),
    inviteExpiresAt: new Date(Date.parse(now) + INVITATION_MS).toISOString(),
  });
  return {
    user: presentUser(user),
    inviteToken,
    inviteUrl: `${publicUrl}/invite?token=${inviteToken}`,
  };
}
