import { type ReactNode, useState } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';

/** Shows transparent pixels as white in both themes, as the server's thumbnails and reports do. */
export function OpaqueImage({ style, ...image }: Omit<ImageProps, 'fadeDuration' | 'onLoad'>): ReactNode {
  // The background would flash if it were drawn before the image, or while Android fades the image in.
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <Image {...image} fadeDuration={0} onLoad={() => setIsLoaded(true)} style={[style, isLoaded && styles.loaded]} />
  );
}

const styles = StyleSheet.create({ loaded: { backgroundColor: '#FFFFFF' } });
