import { colord } from 'colord';

import { contrast, mixUntil, TEXT_CONTRAST } from './contrast';
import { palettes, type Scheme } from './palettes';
import { typeColors } from './type-colors';

/** The hues on either side of red at which a colour is plainly not red. */
const MAGENTA_HUE = 320;
const OCHRE_HUE = 28;

function awayFromRed(color: string) {
  const hue = colord(color).hue();
  if (hue > MAGENTA_HUE) return colord(color).hue(MAGENTA_HUE).toHex();
  return hue < OCHRE_HUE ? colord(color).hue(OCHRE_HUE).toHex() : color;
}

/** A person's colours, for their avatar and bubbles. Red is kept for a message that failed. */
export function personColors(colorHex: string, scheme: Scheme) {
  const colors = typeColors(awayFromRed(colorHex), scheme);
  const readsOnTint = (text: string) => contrast(text, colors.tint) >= TEXT_CONTRAST;
  return { ...colors, onTint: mixUntil(colors.fill, palettes[scheme].ink, readsOnTint) };
}
