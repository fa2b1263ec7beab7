import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { heardSoFar, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

let jo;
beforeEach(async () => {
  jo = await server.signIn('jo');
});

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Blue, with a red patch. */
const marked = (width, height, { left, top, ...size }) =>
  plain(width, height, 'blue').composite([
    { input: { create: { ...size, channels: 3, background: 'red' } }, left, top },
  ]);

const upload = async (image, type = 'image/jpeg') =>
  callSystem.putImage('mei', Buffer.isBuffer(image) ? image : await image.toBuffer(), type);

const get = (path) =>
  fetch(server.url + path, { headers: { authorization: `Bearer ${jo.token}` } });

async function served(url = 'imageUrl') {
  const alarm = await callSystem.raise({ imageId: 'mei' });
  const bytes = Buffer.from(await (await get(alarm[url])).arrayBuffer());
  const metadata = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).raw().toBuffer();
  const rgbAt = (x, y) => [...pixels.subarray((y * metadata.width + x) * 3).subarray(0, 3)];
  const isRedAt = (x, y) => rgbAt(x, y)[0] > 200 && rgbAt(x, y)[2] < 60;
  return { ...metadata, bytes, rgbAt, isRedAt };
}

describe('a picture is served', () => {
  test.each(['jpeg', 'png', 'webp'])('from a %s', async (format) => {
    await upload(plain(300, 200).toFormat(format), `image/${format}`);

    expect(await served()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  });

  test('by what its bytes are, whatever its content type says', async () => {
    await upload(plain(300, 200).png(), 'application/json');

    expect(await served()).toMatchObject({ width: 300 });
  });

  test('upright when the camera saved it sideways', async () => {
    const sideways = marked(300, 200, { left: 0, top: 0, width: 50, height: 200 });
    await upload(sideways.withMetadata({ orientation: 6 }).jpeg());

    const picture = await served();
    expect(picture).toMatchObject({ width: 200, height: 300 });
    expect(picture.isRedAt(150, 20)).toBe(true);
  });

  test('without its metadata', async () => {
    const exif = { IFD0: { ImageDescription: 'Mei Tanaka' } };
    await upload(plain(300, 200).withExif(exif).withIccProfile('p3').jpeg());

    const picture = await served();
    expect([picture.exif, picture.icc]).toEqual([undefined, undefined]);
    expect(picture.bytes.includes('Mei Tanaka')).toBe(false);
  });

  test('at 1,024 pixels a side from 48 megapixels', async () => {
    await upload(plain(8000, 6000).jpeg());

    expect(await served()).toMatchObject({ width: 1024, height: 768 });
  });

  test('at its own size from a single pixel', async () => {
    await upload(plain(1, 1).png());

    expect(await served()).toMatchObject({ width: 1, height: 1 });
  });

  test('from a strip one pixel high', async () => {
    await upload(plain(5000, 1).png());

    expect(await served()).toMatchObject({ width: 1024, height: 1 });
  });

  test('in screen colours from CMYK', async () => {
    await upload(plain(64, 64).toColourspace('cmyk').jpeg());

    const picture = await served();
    expect(picture.space).toBe('srgb');
    expect(picture.isRedAt(32, 32)).toBe(true);
  });

  test('in the same grey from 16-bit grey', async () => {
    const grey = await plain(64, 64, '#808080').removeAlpha().png().toBuffer();
    await upload(sharp(grey).toColourspace('grey16').png());

    expect((await served()).rgbAt(32, 32)).toEqual(Array(3).fill(expect.closeTo(128, -1)));
  });

  test('on white where it was transparent', async () => {
    await upload(plain(64, 64, '#00000000').png());

    expect((await served()).rgbAt(32, 32)).toEqual([255, 255, 255]);
  });

  test('with orders not to keep it', async () => {
    await upload(plain(64, 64).png());
    const { headers } = await get((await callSystem.raise({ imageId: 'mei' })).imageUrl);

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('no-store');
  });
});

describe('a thumbnail', () => {
  test('is a square of at most 20 KB, even of noise', async () => {
    const noise = randomBytes(192 * 192 * 3).map((byte) => (byte < 128 ? 0 : 255));
    await upload(sharp(noise, { raw: { width: 192, height: 192, channels: 3 } }).png());

    const thumbnail = await served('thumbnailUrl');
    expect(thumbnail).toMatchObject({ width: 192, height: 192 });
    expect(thumbnail.bytes.length).toBeLessThanOrEqual(20_000);
  });

  test('keeps the whole face of a full-length portrait', async () => {
    await upload(marked(600, 1800, { left: 200, top: 100, width: 200, height: 300 }).png());

    const { isRedAt } = await served('thumbnailUrl');
    expect([isRedAt(96, 2), isRedAt(96, 64), isRedAt(96, 189)]).toEqual([false, true, false]);
  });
});

describe('an upload is refused by its cause, and the old picture stays,', () => {
  const cutShort = async (image) => {
    const bytes = await image.toBuffer();
    return bytes.subarray(0, bytes.length / 2);
  };

  test.each([
    ['an SVG', 400, /SVG/, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a HEIC', 400, /HEIC/, () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['a GIF', 400, /GIF/, () => plain(8, 8).gif().toBuffer()],
    ['an empty file', 400, /empty/, () => Buffer.alloc(0)],
    ['half a JPEG', 400, /damaged/, () => cutShort(plain(900, 900).jpeg())],
    ['half a PNG', 400, /damaged/, () => cutShort(plain(900, 900).png())],
    ['a file over 20 MB', 413, /20 MB/, () => Buffer.alloc(21 * 1024 * 1024)],
    ['101 megapixels', 413, /100 megapixels/, () => plain(10_100, 10_000).jpeg().toBuffer()],
  ])('when it is %s', async (_name, status, cause, make) => {
    await upload(plain(30, 20).png());

    await expect(upload(await make())).rejects.toMatchObject({
      status,
      message: expect.stringMatching(cause),
    });
    expect(await served()).toMatchObject({ width: 30 });
  });
});

describe('an alarm on screen', () => {
  const updates = () => heardSoFar(server, jo, 'alarm:update');

  test('gains a picture that is uploaded after it was raised', async () => {
    await callSystem.raise({ imageId: 'mei' });
    await callSystem.raise({ imageId: 'someone-else' });
    await upload(plain(30, 20).png());

    const path = expect.stringMatching(/^\//);
    expect(await updates()).toMatchObject([{ revision: 2, imageUrl: path, thumbnailUrl: path }]);
  });

  describe('with a picture', () => {
    let before;
    beforeEach(async () => {
      await upload(plain(30, 20).png());
      before = await callSystem.raise({ imageId: 'mei' });
    });

    test('gets new addresses when it is replaced', async () => {
      await upload(plain(30, 20, 'blue').png());

      const [after] = await updates();
      expect(after.imageUrl).not.toBe(before.imageUrl);
      expect(after.thumbnailUrl).not.toBe(before.thumbnailUrl);
    });

    test('is left alone when the same picture is sent again', async () => {
      await upload(plain(30, 20).png());

      expect(await updates()).toEqual([]);
    });

    test('loses it when it is deleted', async () => {
      await callSystem.deleteImage('mei');

      expect(await updates()).toMatchObject([{ imageUrl: null, thumbnailUrl: null }]);
      expect((await get(before.imageUrl)).status).toBe(404);
    });
  });
});
