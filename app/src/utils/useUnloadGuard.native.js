/** A tablet has no reload, and closes an app without asking it. */
export function useUnloadGuard() {}
