import { useCallback, useState } from 'react';

/** Gives a view's size, null until it has one, and the `onLayout` that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    // On the web, a screen that another one covers measures nothing.
    if (width === 0 || height === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
