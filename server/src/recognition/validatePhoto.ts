import sharp from 'sharp';
import { HttpError } from '../http/HttpError';

const MAX_MEGAPIXELS = 40;
/** The first bytes, in hexadecimal, of a JPEG, PNG or WebP file. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

export function createCorruptPhotoError(): HttpError {
  const message = 'The photo is corrupt or truncated and could not be decoded. Take it again.';
  return new HttpError(422, 'corrupt_photo', message);
}

/** Reads only the header, so a bad upload is refused without waiting for a worker. */
export async function validatePhoto(photo: Buffer): Promise<void> {
  // Checked first, so that sharp's other decoders, such as SVG, never see an upload.
  if (!SUPPORTED_SIGNATURE.test(photo.toString('hex', 0, 12))) {
    const message = 'The photo is not an image in a supported format. Send JPEG, PNG or WebP.';
    throw new HttpError(415, 'unsupported_photo', message);
  }
  const { width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createCorruptPhotoError()));
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    const message = `The photo is too large: ${width} × ${height} pixels is over ${MAX_MEGAPIXELS} megapixels.`;
    throw new HttpError(413, 'too_many_pixels', message);
  }
}
