import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePdf } from '../../hooks/documents/usePdf';
import { useLayoutSize } from '../../hooks/viewport/useLayoutSize';
import { sizes, space } from '../../themes/theme';
import { Loading } from '../atoms/Loading';
import { PdfPage } from '../molecules/PdfPage';

/** Keeps the middle of the view where it was on the page when the pages change `width`. */
function useKeepPlace(scroller, width) {
  const place = useRef({ x: 0.5, y: 0 });
  useLayoutEffect(() => {
    scroller?.scrollTo(
      place.current.x * scroller.scrollWidth - scroller.clientWidth / 2,
      place.current.y * scroller.scrollHeight - scroller.clientHeight / 2,
    );
  }, [scroller, width]);
  return () => {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = scroller;
    place.current = {
      x: (scrollLeft + clientWidth / 2) / scroller.scrollWidth,
      y: scrollTop && (scrollTop + clientHeight / 2) / scroller.scrollHeight,
    };
  };
}

/** Every page of a PDF, one under another, drawn by pdf.js. */
export function PdfPages({ uri, password, zoom, onPage, ...events }) {
  const { t } = useTranslation('portal');
  const opened = usePdf(uri, password, events);
  const [room, onLayout] = useLayoutSize();
  const [scroller, setScroller] = useState(null);
  const width = room && Math.round(Math.min(sizes.wide, room.width - 2 * space.lg) * zoom);
  const rememberPlace = useKeepPlace(scroller, width);
  const pageCount = opened?.pdf.numPages;
  return (
    <View style={styles.room} onLayout={onLayout}>
      {opened && room ? (
        <div
          ref={setScroller}
          role="region"
          aria-label={t('viewer.pages')}
          tabIndex={0}
          onScroll={rememberPlace}
          style={scrollerStyle}
        >
          {scroller &&
            Array.from({ length: pageCount }, (_, index) => (
              <PdfPage
                key={index}
                pdf={opened.pdf}
                number={index + 1}
                label={t('viewer.page', { page: index + 1, pageCount })}
                width={width}
                likelyShape={opened.firstPageShape}
                scroller={scroller}
                onRead={onPage}
                onError={events.onError}
              />
            ))}
        </div>
      ) : (
        <Loading />
      )}
    </View>
  );
}

const scrollerStyle = { position: 'absolute', inset: 0, overflow: 'auto' };
const styles = StyleSheet.create({ room: { flex: 1 } });
