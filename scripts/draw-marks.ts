import path from 'node:path';

import sharp from 'sharp';

const ASSETS = path.join(__dirname, '../assets');

const LAMP_ONLY = '#ground { display: none }';
const WHITE_LAMP = `${LAMP_ONLY} #dome, #base { fill: white } #rays { stroke: white }`;

interface Mark {
  file: string;
  size: number;
  /** How much of the picture's side the drawing spans. Above 1, its margins are cut off. */
  scale: number;
  style?: string;
}

/** Android shows only the middle 72 of an adaptive icon's 108 units, and may mask it to a circle. */
const ADAPTIVE_SCALE = 0.64;

const MARKS: Mark[] = [
  { file: 'icon.png', size: 1024, scale: 1 },
  { file: 'mark.png', size: 264, scale: 1 },
  { file: 'adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE, style: LAMP_ONLY },
  { file: 'monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, style: WHITE_LAMP },
  { file: 'notification-icon.png', size: 96, scale: 1.5, style: WHITE_LAMP },
  { file: 'splash-icon.png', size: 1024, scale: 1, style: LAMP_ONLY },
];

async function draw({ file, size, scale, style = '' }: Mark) {
  const shift = 512 * (1 - scale);
  const aboutCentre = `matrix(${scale}, 0, 0, ${scale}, ${shift}, ${shift})`;
  const stylesheet = `${style} #rays, #dome, #base { transform: ${aboutCentre} }`;
  const picture = sharp(path.join(ASSETS, 'mark.svg'), { svg: { stylesheet } }).resize(size);
  // The App Store refuses an icon with an alpha channel, even an opaque one.
  if (!style) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(path.join(ASSETS, 'images', file));
}

void Promise.all(MARKS.map(draw));
