import { type AlarmTone, TONE_SECONDS } from '@/device/sounder';
import { HUSH_MS } from '@/stores/ringing-store';
import type { Shift } from '@/stores/session-store';

import type { Core } from '../core';
import { every, type Stop, stopAll } from '../while-signed-in';
import { attempt } from './attempt';
import { type Call, currentCalls } from './calls';
import { type Follow, hasPassed } from './follow-state';
import { makeAudible } from './volume';

const TEST_MS = 5000;

function toneFor(calls: Call[]): AlarmTone | null {
  if (calls.length === 0) return null;
  return calls.some((call) => call.tone === 'urgent') ? 'urgent' : 'routine';
}

function keepRinging({ device: { sounder }, stores: { readiness } }: Core, tone: AlarmTone): Stop {
  function report(hasToneFailed: boolean) {
    if (hasToneFailed !== readiness.getState().hasToneFailed) readiness.setState({ hasToneFailed });
  }

  function ring() {
    attempt(makeAudible(sounder));
    sounder.ring(tone).then(
      () => report(false),
      () => report(true),
    );
  }

  ring();
  // The tone repeats by itself, but a phone call can stop it, and the power button its vibration.
  return stopAll(every(2 * TONE_SECONDS[tone] * 1000, ring), sounder.silence);
}

/** Rings for as long as anything calls for the user that has not been hushed. */
export function ringWhileCalled(core: Core, follow: Follow): Stop {
  const { ringing } = core.stores;
  let stopTone: Stop | null = null;

  function changeTone(tone: AlarmTone | null) {
    if (tone === ringing.getState().tone) return;
    stopTone?.();
    stopTone = tone && keepRinging(core, tone);
    ringing.setState({ tone });
  }

  function review({ user }: Shift, now: number) {
    const { hush, testStartedAt, keepHushed } = ringing.getState();
    if (testStartedAt !== null && hasPassed(TEST_MS, testStartedAt, now)) {
      ringing.setState({ testStartedAt: null });
    }
    if (hush && hasPassed(HUSH_MS, hush.at, now)) ringing.setState({ hush: null });

    const calls = currentCalls(core.stores, user);
    // An alarm that stops calling loses its hush, so that it rings at once if it is handed back.
    keepHushed(calls.map((call) => call.key));
    const hushedKeys = ringing.getState().hush?.callKeys ?? [];
    changeTone(toneFor(calls.filter((call) => !hushedKeys.includes(call.key))));
  }

  return stopAll(follow(review), () => changeTone(null));
}
