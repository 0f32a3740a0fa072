import { type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';
import type { ImageSize } from '../api/generated/schema';
import { useServices } from '../services/ServicesContext';
import { getMediaUrl } from '../utils/mediaUrl';

type Props = Pick<ImageProps, 'resizeMode' | 'style'> & {
  /** Relative to the server. */
  path: string | null;
  size: ImageSize;
  /** Shown without a `path`, and when the image fails to load. */
  fallback: ReactNode;
};

/** A decorative image from the server that fills its parent. */
export function RemoteImage({ path, size, fallback, resizeMode = 'cover', style }: Props) {
  const { config, connectivity } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);

  // A tab stays mounted, so an image that failed offline loads again on reconnect.
  useEffect(() => {
    if (failedPath === null) {
      return;
    }
    let wasOffline = false;
    return connectivity.subscribe(isOnline => {
      if (isOnline && wasOffline) {
        setFailedPath(null);
      }
      wasOffline = !isOnline;
    });
  }, [connectivity, failedPath]);

  if (path === null || path === failedPath) {
    return fallback;
  }
  return (
    <Image
      // iOS would show the previous image of a recycled row until the new one has loaded.
      key={path}
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri: getMediaUrl(config.apiUrl, path, size) }}
      resizeMode={resizeMode}
      fadeDuration={0}
      onError={() => setFailedPath(path)}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
