import type { Region } from '@katori/core/schemas/meal.schemas';
import sharp, { type Sharp } from 'sharp';

const MAX_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 80;

// Every photo is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** 8-bit RGB pixels. */
export interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Returns the photo upright, opaque and at most 1280 px. Rejects when it is corrupt. */
export async function decodePhoto(photo: Uint8Array): Promise<Bitmap> {
  // Many phones write JPEG files that decode correctly with a warning.
  const { data, info } = await sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function encodeJpeg(bitmap: Bitmap): Promise<Buffer> {
  return openBitmap(bitmap).jpeg({ quality: JPEG_QUALITY, optimiseCoding: false }).toBuffer();
}

/** Returns `region` stretched to a square of `size` pixels. */
export async function cropBitmap(
  bitmap: Bitmap,
  region: Region,
  size: number,
  isMirrored = false,
): Promise<Bitmap> {
  const left = Math.min(bitmap.width - 1, Math.floor(region.x * bitmap.width));
  const top = Math.min(bitmap.height - 1, Math.floor(region.y * bitmap.height));
  const width = Math.max(1, Math.floor(region.width * bitmap.width));
  const height = Math.max(1, Math.floor(region.height * bitmap.height));
  const pixels = await openBitmap(bitmap)
    .extract({ left, top, width, height })
    .resize(size, size, { fit: 'fill', kernel: 'cubic' })
    .flop(isMirrored)
    .raw()
    .toBuffer();
  return { pixels, width: size, height: size };
}
