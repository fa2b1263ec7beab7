import type { Sounder } from '@/device/sounder';

import { attempt } from './attempt';

/** Low enough for a corridor at night, and still heard from a pocket. */
const LOWEST_VOLUME = 0.25;
const RAISED_VOLUME = 0.5;

/** Whoever had a shared phone last may have turned it right down. */
export async function makeAudible(sounder: Sounder) {
  if ((await sounder.volume()) < LOWEST_VOLUME) await sounder.setVolume(RAISED_VOLUME);
}

export function soundWarning(sounder: Sounder) {
  attempt(makeAudible(sounder));
  attempt(sounder.warn());
}
