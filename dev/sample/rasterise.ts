import path from 'node:path';

import sharp from 'sharp';

import { SOURCES } from './sources';

async function rasterise({ id }: { id: string }) {
  const drawing = sharp(path.join(__dirname, 'pictures', `${id}.svg`));
  const jpeg = await drawing.jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer();
  return [id, jpeg.toString('base64')];
}

// Run by pictures.ts, which reads this from standard output.
void Promise.all(SOURCES.map(rasterise)).then((pairs) => console.log(JSON.stringify(pairs)));
