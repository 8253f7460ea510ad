export const PHOTO_LONG_EDGE_PIXELS = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;
