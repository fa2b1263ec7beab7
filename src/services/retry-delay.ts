const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 2000;

/** Backs off, but never for long, and spreads a building's phones out a little. */
export function retryDelay(failures: number) {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
