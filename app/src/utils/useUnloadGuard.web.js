import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab loses unsaved work. */
export function useUnloadGuard(hasUnsavedWork) {
  useEffect(() => {
    if (!hasUnsavedWork) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedWork]);
}
