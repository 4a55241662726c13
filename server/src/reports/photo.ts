import { MAX_PHOTO_EDGE_PX } from '@rugiada/contract';
import sharp from 'sharp';

import { HttpError } from '../http/problems';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PHOTO_MEGAPIXELS = 25;
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const FORMAT_REQUIREMENT = 'photo: must be a JPEG, PNG or WebP image';

function throwDecodingError(): never {
  throw new HttpError(415, `${FORMAT_REQUIREMENT}, received a file that cannot be decoded`);
}

/** Reads only the image header, so that an image above the pixel limit is never decoded. */
async function validatePhoto(photo: Buffer): Promise<void> {
  if (photo.length === 0) {
    throw new HttpError(415, `${FORMAT_REQUIREMENT}, received an empty file`);
  }
  const { format, width, height } = await sharp(photo, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwDecodingError);
  if (!PHOTO_FORMATS.includes(format)) {
    throw new HttpError(415, `${FORMAT_REQUIREMENT}, received ${format}`);
  }
  if (width * height > MAX_PHOTO_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new HttpError(
      413,
      `photo: must have at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${width}x${height}`
    );
  }
}

/** Returns an upright JPEG of at most `MAX_PHOTO_EDGE_PX`. sharp copies no metadata by default. */
export async function reencodePhoto(photo: Buffer): Promise<Buffer> {
  await validatePhoto(photo);
  return sharp(photo, { autoOrient: true, failOn: 'error' })
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwDecodingError);
}
