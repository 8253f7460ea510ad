import type { ImageSize } from 'react-native';
import { PHOTO_LONG_EDGE_PIXELS } from '../constants/photo';

/** Scales down to `PHOTO_LONG_EDGE_PIXELS`, keeping the aspect ratio. Never scales up. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
