/**
 * Only signing out, or the server's own refusal of a refresh, ends a session: no action here
 * stands for a network error. `opensAtHome` drops an address that belonged to the step before.
 */
export function sessionReducer(state, action) {
  switch (action.type) {
    case 'connected':
      return { ...state, server: action.server };
    case 'serverForgotten':
      return { ...state, server: {} };
    case 'signedIn':
      return {
        ...state,
        session: action.session,
        signIns: state.signIns + 1,
        wasRefused: false,
        opensAtHome: state.opensAtHome || action.way !== 'password',
      };
    case 'refreshed':
      return state.session?.user.id === action.session.user.id
        ? { ...state, session: action.session }
        : state;
    case 'signedOut':
      return state.session?.user.id === action.userId
        ? { ...state, session: null, wasRefused: action.wasRefused, opensAtHome: true }
        : state;
    default:
      throw new Error(`Unknown session action ${action.type}`);
  }
}
