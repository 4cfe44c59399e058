import { useEffect, useRef } from 'react';
import { zoomed } from '../../utils/viewport';

const ZOOM_PER_PIXEL = 0.0025;
// A pinch on a trackpad arrives as a wheel with Ctrl held, in much smaller steps.
const ZOOM_PER_PINCH_PIXEL = 0.01;
const LARGEST_STEP = 0.5;

/** Gives a ref for the viewport's window, which then zooms with the wheel. */
export function useBrowserInput({ frame, view, handled }) {
  const ref = useRef(null);

  useEffect(() => {
    const element = ref.current;
    const zoom = (event) => {
      event.preventDefault();
      const box = element.getBoundingClientRect();
      const spot = { x: event.clientX - box.left, y: event.clientY - box.top };
      const step = -event.deltaY * (event.ctrlKey ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_PIXEL);
      const factor = Math.exp(Math.max(-LARGEST_STEP, Math.min(LARGEST_STEP, step)));
      handled.set(true);
      view.set(zoomed(view.get(), factor, spot, frame));
    };
    // Left to the browser, lifting the finger after a long-press clicks whatever has opened under
    // it, and a quick pan starts an unseen fling that swallows the next tap.
    const holdBack = (event) => event.cancelable && event.preventDefault();

    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    element.addEventListener('wheel', zoom, options);
    element.addEventListener('touchmove', holdBack, options);
    element.addEventListener('touchend', holdBack, options);
    return () => listening.abort();
  }, [frame, handled, view]);

  return ref;
}
