/** None is red, which in a chat means that a message failed. */
const PALETTE = [
  '#2563EB',
  '#0D9488',
  '#7C3AED',
  '#A16207',
  '#15803D',
  '#C026D3',
  '#0284C7',
  '#4D7C0F',
  '#4338CA',
  '#475569',
];

export function leastUsedColor(colorsInUse: string[]) {
  const uses = (color: string) => colorsInUse.filter((used) => used === color).length;
  return PALETTE.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
