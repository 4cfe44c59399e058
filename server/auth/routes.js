import { object } from 'yup';
import {
  acceptInviteSchema,
  changePasswordSchema,
  setupSchema,
  signInSchema,
} from '#rules/accountSchemas';
import { text } from '#rules/fields';
import { write } from '../database/write.js';
import { valid } from '../http/input.js';
import { Problem, invalid } from '../http/problems.js';
import { createUser, findUserBy, needsSetup, setPassword } from '../users/accounts.js';
import { PUBLIC, SIGNED_IN } from './access.js';
import { hashPassword, hashSecret, sameSecret } from './secrets.js';
import { endSession, endSessions, refreshSession, startSession } from './sessions.js';
import { limitedPasswordCheck } from './signInLimit.js';

const refreshSchema = object({ refreshToken: text(2000).required('Give the refresh token') });

export default async function authRoutes(app) {
  const { db, settings } = app;
  const checkPassword = await limitedPasswordCheck(app);

  app.post('/setup', PUBLIC, async (request) => {
    const { token, password, name, email } = valid(setupSchema, request.body);
    const refuseOnceSetUp = async (connection) => {
      if (!(await needsSetup(connection))) throw new Problem('already_set_up');
    };
    await refuseOnceSetUp(db);
    if (!settings.setupToken || !sameSecret(token, settings.setupToken)) {
      throw new Problem('link_not_valid', {
        message: 'Use the set-up link that the server printed',
      });
    }
    const passwordHash = await hashPassword(password);
    return write(db, async (tx) => {
      await refuseOnceSetUp(tx);
      const admin = { name, email, passwordHash, role: 'planner', isAdmin: true };
      return startSession(app, tx, await createUser(tx, admin, app.now()));
    });
  });

  app.post('/auth/login', PUBLIC, async (request, reply) => {
    const { email, password } = valid(signInSchema, request.body);
    const known = await findUserBy(db, 'email', email);
    const passwordHash = known?.active ? known.passwordHash : null;
    const matches = await checkPassword(request, reply, { email, passwordHash, password });
    if (!matches) throw new Problem('wrong_credentials');
    return write(db, async (tx) => {
      // The password may have changed, or the user been deactivated, during the slow check.
      const user = await findUserBy(tx, 'id', known.id);
      if (!user.active || user.passwordHash !== passwordHash)
        throw new Problem('wrong_credentials');
      return startSession(app, tx, user);
    });
  });

  app.post('/auth/refresh', PUBLIC, async (request) => {
    const { refreshToken } = valid(refreshSchema, request.body);
    return write(db, (tx) => refreshSession(app, tx, refreshToken));
  });

  app.post('/auth/logout', PUBLIC, async (request) => {
    const { refreshToken } = valid(refreshSchema, request.body);
    await write(db, (tx) => endSession(app, tx, refreshToken));
    return { ok: true };
  });

  app.post('/auth/accept-invite', PUBLIC, async (request) => {
    const { token, password } = valid(acceptInviteSchema, request.body);
    const invitedUser = async (connection) => {
      const user = await findUserBy(connection, 'inviteHash', hashSecret(token));
      if (!user?.active || user.inviteExpiresAt <= app.now()) throw new Problem('link_not_valid');
      return user;
    };
    await invitedUser(db);
    const passwordHash = await hashPassword(password);
    return write(db, async (tx) => {
      const { id } = await invitedUser(tx);
      await endSessions(tx, id).execute();
      return startSession(app, tx, await setPassword(tx, id, passwordHash));
    });
  });

  app.post('/auth/password', SIGNED_IN, async (request, reply) => {
    const { currentPassword, newPassword } = valid(changePasswordSchema, request.body);
    const { id, sessionId } = request.caller;
    const user = await findUserBy(db, 'id', id);
    if (!(await checkPassword(request, reply, { ...user, password: currentPassword }))) {
      throw invalid({ currentPassword: 'This is not your current password' });
    }
    const passwordHash = await hashPassword(newPassword);
    await write(db, async (tx) => {
      await setPassword(tx, id, passwordHash);
      await endSessions(tx, id).where('id', '!=', sessionId).execute();
    });
    return { ok: true };
  });
}
