import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colours, space } from '../../themes/theme';
import { Loading } from '../atoms/Loading';

const FIT_WIDTH = 0;
// The library has no code for this, only these words on both platforms.
const LOCKED = 'Password required or incorrect password';

/** Every page of the PDF in the local file `uri`, one under another. */
export function PdfPages({ uri, password, zoom, zoomSteps, onLoad, onPage, onLocked, onError }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      password={password}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      minScale={zoomSteps[0]}
      maxScale={zoomSteps.at(-1)}
      spacing={space.md}
      renderActivityIndicator={() => <Loading />}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(page) => onPage(page)}
      onError={(error) => (error.message.includes(LOCKED) ? onLocked() : onError(error))}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colours.background } });
