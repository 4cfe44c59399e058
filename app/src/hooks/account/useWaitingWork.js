import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { accountRepository } from '../../repositories/accountRepository';

/** Whose unsent work is on this device: `[{ userId, name, waiting }]`. It needs no sign-in. */
export function useWaitingWork() {
  const { origin } = useSession();
  const [owners, setOwners] = useState([]);
  const reload = useCallback(() => accountRepository.waitingWork(origin).then(setOwners), [origin]);
  useEffect(() => {
    reload();
  }, [reload]);
  return { owners, reload };
}
