import { useEffect, useState } from 'react';
import { Loading } from '../components/atoms/Loading';

const loaded = new Map();

/**
 * The component that `load` imports, fetched when it is first drawn. React's own `lazy` holds its
 * fallback on screen for at least 300 ms, however soon the code arrives.
 */
export function onDemand(load) {
  return function OnDemand(props) {
    const [{ Component, error }, setOutcome] = useState({ Component: loaded.get(load) });
    useEffect(() => {
      if (Component) return;
      load().then(
        (module) => {
          loaded.set(load, module.default);
          setOutcome({ Component: module.default });
        },
        (failure) => setOutcome({ error: failure }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : <Loading />;
  };
}
