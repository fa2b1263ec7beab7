import { colord } from 'colord';
import fc from 'fast-check';

import { palettes } from '../palettes';
import { personColors } from '../person-colors';
import { typeColors } from '../type-colors';

/** WCAG's formula, written out so that the colour library is not its own judge. */
function contrast(...pair) {
  const [darker, lighter] = pair
    .map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255))
    .map((rgb) => rgb.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const anyColor = fc
  .noBias(fc.nat(0xffffff))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const EXTREMES = ['#FFFFFF', '#FFFF00', '#777777', '#000000', '#FF0000', '#DC2626'];

const forAnyColor = (check) =>
  fc.assert(fc.property(anyColor, check), {
    seed: 7,
    numRuns: 3000,
    examples: EXTREMES.map((hex) => [hex]),
  });

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  const palette = palettes[scheme];

  test("text on any type's fill reaches 4.5:1", () => {
    forAnyColor((hex) => {
      expect(contrast(typeColors(hex, scheme).onFill, hex)).toBeGreaterThanOrEqual(4.5);
    });
  });

  test("the theme's faintest text on any type's tint reaches 4.5:1", () => {
    forAnyColor((hex) => {
      expect(contrast(palette.muted, typeColors(hex, scheme).tint)).toBeGreaterThanOrEqual(4.5);
    });
  });

  test("any type's tile has an edge that shows on a card", () => {
    forAnyColor((hex) => {
      expect(contrast(typeColors(hex, scheme).outline, palette.card)).toBeGreaterThanOrEqual(1.5);
    });
  });

  test('a colour that stands out by itself gets no outline', () => {
    expect(typeColors('#EA580C', scheme)).toMatchObject({ fill: '#EA580C', outline: '#EA580C' });
  });

  test("any sender's name on their bubble reaches 4.5:1", () => {
    forAnyColor((hex) => {
      const { onTint, tint } = personColors(hex, scheme);
      expect(contrast(onTint, tint)).toBeGreaterThanOrEqual(4.5);
    });
  });

  test("no sender's colour is a red", () => {
    forAnyColor((hex) => {
      const { h, s, v } = colord(personColors(hex, scheme).fill).toHsv();
      expect(s > 20 && v > 20 && (h < 20 || h > 330)).toBe(false);
    });
  });

  test.each([
    ['muted', 'background'],
    ['muted', 'card'],
    ['ink', 'line'],
    ['on-primary', 'primary'],
    ['white', 'danger'],
    ['on-warning', 'warning'],
    ['danger-ink', 'danger-soft'],
    ['warning-ink', 'warning-soft'],
    ['success-ink', 'success-soft'],
  ])('%s on %s reaches 4.5:1', (text, ground) => {
    expect(contrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
