import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/viewport/useLayoutSize';
import { Zoomable } from '../molecules/Zoomable';

export function PictureViewer({ uri, alt, onError }) {
  const [room, onLayout] = useLayoutSize();
  const [size, setSize] = useState(null);
  const picture = (
    <View style={styles.picture}>
      <Image
        source={{ uri }}
        alt={alt}
        accessibilityLabel={alt}
        cachePolicy="none"
        contentFit="contain"
        // A document's record lacks its size, so the picture zooms only once it has loaded.
        onLoad={({ source }) => size ?? setSize({ widthPx: source.width, heightPx: source.height })}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return (
    <View style={styles.room} onLayout={onLayout}>
      {room && size ? (
        <Zoomable room={room} {...size}>
          {picture}
        </Zoomable>
      ) : (
        picture
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
