import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { accountRepository } from '../repositories/accountRepository';
import { createApiRepositories } from '../repositories/apiRepositories';
import { useSession } from './SessionContext';

const ApiContext = createContext(null);
const OnlineContext = createContext(true);
export const RepositoriesContext = createContext(null);

// react-query would pause while the device thinks it is offline; here each request decides.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

/** One user's client and query cache. It is keyed by the user, so nothing outlives a sign-out. */
export function AccountProvider({ children }) {
  const { origin, user, refreshed, signOut } = useSession();
  const [isOnline, setOnline] = useState(true);
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  const [api] = useState(() =>
    accountRepository.apiFor(origin, user.id, {
      onRefreshed: refreshed,
      onSignedOut: () => signOut(user.id, { wasRefused: true }),
      onConnectivity: setOnline,
    }),
  );
  const repositories = useMemo(() => createApiRepositories(api), [api]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      listener.remove();
      queryClient.clear();
    };
  }, [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <ApiContext value={api}>
        <OnlineContext value={isOnline}>
          <RepositoriesContext value={repositories}>{children}</RepositoriesContext>
        </OnlineContext>
      </ApiContext>
    </QueryClientProvider>
  );
}

export const useApi = () => useContext(ApiContext);

/** Whether the last request reached the API. */
export const useIsOnline = () => useContext(OnlineContext);

/** `{ projects, entries, files }`: the tablet's for a technician, the API's for everyone else. */
export const useRepositories = () => useContext(RepositoriesContext);
