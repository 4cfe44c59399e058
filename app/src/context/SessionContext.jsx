import { createContext, useContext, useEffect, useMemo, useReducer } from 'react';
import { accountRepository } from '../repositories/accountRepository';
import { startCrashReports, tagCrashReports } from '../services/crash';
import { sessionReducer } from './sessionReducer';

const SessionContext = createContext(null);

const storedState = () => ({
  server: accountRepository.server(),
  session: accountRepository.cachedSession(),
  signIns: 0,
});

export function SessionProvider({ children }) {
  const [state, dispatch] = useReducer(sessionReducer, undefined, storedState);
  const { origin, sentryDsn } = state.server;
  const user = state.session?.user ?? null;

  const actions = useMemo(
    () => ({
      connect: async (address) =>
        dispatch({ type: 'connected', server: await accountRepository.connect(address) }),
      canChooseServer: accountRepository.canChooseServer,
      forgetServer: () => dispatch({ type: 'serverForgotten' }),
      signIn: async (way, fields) =>
        dispatch({
          type: 'signedIn',
          way,
          session: await accountRepository.signIn(origin, way, fields),
        }),
      refreshed: (session) => dispatch({ type: 'refreshed', session }),
      async signOut(userId, { wasRefused = false } = {}) {
        dispatch({ type: 'signedOut', userId, wasRefused });
        await accountRepository.signOut(origin, userId);
      },
    }),
    [origin],
  );

  useEffect(() => {
    // Out of signal, the settings from the last start stand.
    if (origin) Promise.allSettled([actions.connect(origin)]);
  }, [actions, origin]);

  useEffect(() => {
    if (sentryDsn) startCrashReports({ dsn: sentryDsn });
  }, [sentryDsn]);

  useEffect(() => {
    tagCrashReports(user);
  }, [user]);

  const value = useMemo(
    () => ({ ...state, ...actions, origin, user }),
    [state, actions, origin, user],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** `session` is the server's sign-in reply: `user`, `labelCode`, `timeZone`. */
export const useSession = () => useContext(SessionContext);

export const useUser = () => useSession().user;
