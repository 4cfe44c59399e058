import { useEffect, useEffectEvent, useState } from 'react';
import { SearchField } from './SearchField';

const TYPING_PAUSE_MS = 250;

/** Reports what is typed, trimmed, once the typing pauses. Until then only the field is redrawn. */
export function PausedSearchField({ value = '', onChange, ...props }) {
  const [typed, setTyped] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  const search = typed.trim();

  // Back, Forward and Clear filters change the search from outside.
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== search) setTyped(value);
  }

  const report = useEffectEvent(() => onChange(search));
  useEffect(() => {
    if (search === value) return undefined;
    const timer = setTimeout(() => report(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search, value]);

  return <SearchField value={typed} onChange={setTyped} {...props} />;
}
