import { contrast, mix, mixUntil, SHAPE_CONTRAST, TEXT_CONTRAST, textOn } from './contrast';
import { palettes, type Scheme } from './palettes';

/** Below this contrast a fill melts into what it lies on. */
const VANISHING_CONTRAST = 1.5;
const TINT_SHARE = { light: 0.16, dark: 0.24 };

export interface TypeColors {
  /** The facility's colour, exactly. */
  fill: string;
  /** Text and icons on the fill. */
  onFill: string;
  /** A wash of the colour, on which the theme's own text still reads. */
  tint: string;
  /** The edge of anything filled. It equals the fill unless the fill would vanish on a card. */
  outline: string;
}

/** Turns any colour that a facility gives an alarm type into a set that reads in a theme. */
export function typeColors(fill: string, scheme: Scheme): TypeColors {
  const { card, ink, muted } = palettes[scheme];
  const wash = mix(card, fill, TINT_SHARE[scheme]);
  const vanishes = contrast(fill, card) < VANISHING_CONTRAST;

  return {
    fill,
    onFill: textOn(fill),
    tint: mixUntil(wash, card, (tint) => contrast(muted, tint) >= TEXT_CONTRAST),
    outline: vanishes
      ? mixUntil(fill, ink, (outline) => contrast(outline, card) >= SHAPE_CONTRAST)
      : fill,
  };
}
