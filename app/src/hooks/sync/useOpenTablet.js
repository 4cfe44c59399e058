import { useEffect, useState } from 'react';
import { useApi } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { openTablet } from '../../repositories/tabletRepository';

// The next sign-in waits for the last one's database to close.
let lastClosed = Promise.resolve();

/** Keeps the signed-in technician's database open. */
export function useOpenTablet() {
  const api = useApi();
  const { origin, session } = useSession();
  // A refresh brings a new session object, which must not reopen the database.
  const [{ user, labelCode }] = useState(session);
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = lastClosed.then(() => openTablet({ origin, user, labelCode, api }));
    opening.then(
      (tablet) => setOutcome({ tablet }),
      (error) => setOutcome({ error }),
    );
    return () => {
      lastClosed = Promise.allSettled([opening.then((tablet) => tablet.close())]);
    };
  }, [origin, user, labelCode, api, attempt]);

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
