import { useEffect, useState } from 'react';
import { useApi } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { openTablet } from '../../repositories/tabletRepository';

/** Keeps the signed-in technician's database open. */
export function useOpenTablet() {
  const api = useApi();
  const { origin, session } = useSession();
  // A refresh brings a new session object, which must not reopen the database.
  const [{ user, labelCode }] = useState(session);
  const [outcome, setOutcome] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = openTablet({ origin, user, labelCode, api });
    opening.then(
      (tablet) => setOutcome({ tablet }),
      (error) => setOutcome({ error }),
    );
    return () => {
      // A failure to open is already on screen.
      Promise.allSettled([opening.then((tablet) => tablet.close())]);
    };
  }, [origin, user, labelCode, api, attempt]);

  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}
