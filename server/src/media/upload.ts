import { MAX_PHOTO_SIDE, MAX_UPLOAD_MEGABYTES, MAX_UPLOAD_MEGAPIXELS } from '@rackmates/core/posts/limits';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { Refused } from '../http/Refused';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 82;

export const UPLOAD_LIMITS = { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, parts: 5 };

function refuseUnreadable(): never {
  throw new Refused(415, {
    code: 'not_a_photo',
    message: 'That file isn’t a photo we can read. Choose another.',
  });
}

const tooLarge = (limit: string) =>
  new Refused(413, {
    code: 'photo_too_large',
    message: `That photo is over ${limit}. Choose a smaller one.`,
  });

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const bytes = await request
    .file()
    .then((file) => file?.toBuffer())
    .catch((error: unknown) => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
        throw tooLarge(`${MAX_UPLOAD_MEGABYTES} MB`);
    });
  return bytes ?? refuseUnreadable();
}

/** A fresh JPEG of the pixels alone: upright, no larger than the limit, with no EXIF and so no location. */
export async function reencode(upload: Buffer): Promise<{ jpeg: Buffer; aspect: number }> {
  // Checked first, so that none of sharp's other decoders ever sees a stranger's bytes.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) refuseUnreadable();
  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > MAX_UPLOAD_MEGAPIXELS * 1e6) throw tooLarge(`${MAX_UPLOAD_MEGAPIXELS} megapixels`);

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return { jpeg: data, aspect: info.width / info.height };
}
