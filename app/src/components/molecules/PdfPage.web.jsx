import { memo, useEffect, useRef, useState } from 'react';
import { colours, shadow, space } from '../../themes/theme';

// Safari draws nothing on a larger canvas.
const MOST_PIXELS = 4096 * 4096;
const NEAR = { rootMargin: '100% 0px' };
// A line across the view, a third of the way down: the page on it is the one being read.
const READING_LINE = { rootMargin: '-33% 0px -66% 0px' };

function useIsWithin(ref, scroller, margins) {
  const [isWithin, setWithin] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (changes) => setWithin(changes.at(-1).isIntersecting),
      { root: scroller, ...margins },
    );
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref, scroller, margins]);
  return isWithin;
}

/** Gives a canvas of the page, sharp at `width` points across. */
async function drawPage(pdf, number, width, signal) {
  const page = await pdf.getPage(number);
  signal.throwIfAborted();
  const size = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * window.devicePixelRatio) / size.width,
    Math.sqrt(MOST_PIXELS / (size.width * size.height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { display: 'block', width: '100%', height: '100%' });
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => drawing.cancel());
  await drawing.promise;
  page.cleanup();
  return canvas;
}

/** One page, which holds its pixels only while it is in or near the view of `scroller`. */
export const PdfPage = memo(function PdfPage(props) {
  const { pdf, number, label, width, likelyShape, scroller, onRead, onError } = props;
  const paper = useRef(null);
  const [shape, setShape] = useState(likelyShape);
  const isNear = useIsWithin(paper, scroller, NEAR);
  const isBeingRead = useIsWithin(paper, scroller, READING_LINE);

  useEffect(() => {
    if (isBeingRead) onRead(number);
  }, [isBeingRead, number, onRead]);

  useEffect(() => {
    const element = paper.current;
    if (!isNear) return element.replaceChildren();
    const leaving = new AbortController();
    // After a zoom, the last drawing stays, stretched, until the sharper one is ready.
    drawPage(pdf, number, width, leaving.signal).then(
      (canvas) => {
        if (leaving.signal.aborted) return;
        setShape(canvas.width / canvas.height);
        element.replaceChildren(canvas);
      },
      (error) => leaving.signal.aborted || onError(error),
    );
    return () => leaving.abort();
  }, [isNear, pdf, number, width, onError]);

  const size = { width, height: Math.round(width / shape) };
  return <div ref={paper} role="img" aria-label={label} style={{ ...paperStyle, ...size }} />;
});

const paperStyle = { margin: `${space.md}px auto`, backgroundColor: colours.surface, ...shadow };
