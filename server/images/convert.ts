import sharp from 'sharp';

import { SIZE_LIMITS } from '@contract/call-system';

import { Refusal } from '../errors';

const PICTURE_SIDE = 1024;
const THUMBNAIL_SIDE = 192;
const THUMBNAIL_BYTES = 20_000;

// No other decoder ever sees an upload. One thread and no cache leave the machine to the alarms.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.concurrency(1);
sharp.cache(false);

/** How the formats begin that phones and offices also produce, so that a refusal can name them. */
const OTHER_FORMATS = {
  'an SVG': /<svg[\s>]/i,
  'an AVIF': /^.{4}ftypavi/s,
  'a HEIC': /^.{4}ftyp(hei|hev|mif1|msf1)/s,
  'a GIF': /^GIF8/,
  'a TIFF': /^(II\*\0|MM\0\*)/,
  'a BMP': /^BM/,
  'a PDF': /^%PDF/,
};

function unreadable(upload: Buffer) {
  const start = upload.toString('latin1', 0, 1024);
  const format = Object.entries(OTHER_FORMATS).find(([, opening]) => opening.test(start))?.[0];
  const cause = upload.length === 0 ? 'empty' : (format ?? 'damaged or not a picture');
  return new Refusal('invalid', `The image is ${cause}. Send a whole JPEG, PNG or WebP file.`);
}

/** Reads the header only, so a refusal does not wait behind other uploads. */
async function inspect(upload: Buffer) {
  if (upload.length === 0) throw unreadable(upload);
  const { width, height } = await sharp(upload, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(unreadable(upload)));
  if (width * height > SIZE_LIMITS.imageMegapixels * 1e6) {
    const limit = `${SIZE_LIMITS.imageMegapixels} megapixels`;
    throw new Refusal('too_large', `The image is ${width} × ${height}; the limit is ${limit}`);
  }
}

/** Many cameras write files with harmless warnings, so only errors count as damage. */
const toPicture = (upload: Buffer) =>
  sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadable(upload)));

/** The middle of a wide picture, and near the top of a tall one, where a portrait has its face. */
function squareOf({ width, height }: { width: number; height: number }) {
  const side = Math.min(width, height);
  return {
    left: Math.floor((width - side) / 2),
    top: Math.floor(Math.min((height - side) / 4, side / 12)),
    width: side,
    height: side,
  };
}

async function convert(upload: Buffer) {
  const { data: picture, info } = await toPicture(upload);
  const square = sharp(picture).extract(squareOf(info)).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE);
  for (let quality = 80; ; quality -= 20) {
    const thumbnail = await square.jpeg({ quality }).toBuffer();
    if (thumbnail.length <= THUMBNAIL_BYTES || quality === 20) return { picture, thumbnail };
  }
}

let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * Makes an upright JPEG without metadata, and its thumbnail. Uploads take turns, because password
 * checks need the same four worker threads.
 */
export async function convertUpload(upload: Buffer) {
  await inspect(upload);
  const converted = lastInLine.then(() => convert(upload));
  lastInLine = converted.catch(() => {});
  return converted;
}
