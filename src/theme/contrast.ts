import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mixing from 'colord/plugins/mix';

import { palettes } from './palettes';

extend([a11y, mixing]);

export const TEXT_CONTRAST = 4.5;
export const SHAPE_CONTRAST = 3;

const MIX_STEPS = 20;

export const contrast = (a: string, b: string) => colord(a).contrast(b);

export const mix = (from: string, to: string, share: number) => colord(from).mix(to, share).toHex();

/** The colour nearest `from`, on the way to `to`, that is good enough. */
export function mixUntil(from: string, to: string, isEnough: (color: string) => boolean) {
  for (let step = 0; step < MIX_STEPS; step++) {
    const color = mix(from, to, step / MIX_STEPS);
    if (isEnough(color)) return color;
  }
  return to;
}

/** White where it reads, else slate. On the few mid-tones where neither does, black always does. */
export function textOn(fill: string) {
  const { white, ink, black } = palettes.light;
  return [white, ink].find((text) => contrast(text, fill) >= TEXT_CONTRAST) ?? black;
}
