import { LIMITS } from '#rules/limits';
import { write } from '../database/write.js';
import { ownUrl, readSettings } from '../settings.js';
import { usingFirm } from '../store.js';
import { findUserBy, inviteUser, updateUser } from '../users/accounts.js';

async function refuseUnknown(tx, email) {
  const admins = await tx.selectFrom('users').select('email').where('isAdmin', '=', true).execute();
  const known = admins.map((admin) => admin.email).join(', ');
  throw new Error(`No account has the address ${email}. The admins are: ${known}.`);
}

async function invite(tx, email, { admin, publicUrl }) {
  const user = (await findUserBy(tx, 'email', email)) ?? (await refuseUnknown(tx, email));
  if (admin) {
    if (user.role !== 'planner') throw new Error('Only a planner can be an admin.');
    await updateUser(tx, user.id, { isAdmin: true, active: true });
  } else if (!user.active) {
    throw new Error(`${email} is deactivated. For a planner, --admin reactivates the account.`);
  }
  return inviteUser(tx, user.id, { publicUrl, now: new Date().toISOString() });
}

export async function run(email, { admin }) {
  const settings = readSettings(process.env);
  const publicUrl = settings.publicUrl ?? ownUrl(settings);
  const { user, inviteUrl } = await usingFirm(settings, ({ db }) =>
    write(db, (tx) => invite(tx, email.trim().toLowerCase(), { admin, publicUrl })),
  );
  console.log(
    `${user.name} can set a new password here. It works once, for ${LIMITS.invitationDays} days.`,
  );
  console.log(`  ${inviteUrl}`);
}
