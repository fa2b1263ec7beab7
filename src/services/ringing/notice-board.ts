import { isInForeground } from '@/device/foreground';
import { areNoticesBlocked } from '@/stores/readiness-store';
import type { Shift } from '@/stores/session-store';

import type { Core } from '../core';
import { type Stop, stopAll } from '../while-signed-in';
import { attempt } from './attempt';
import { currentCalls } from './calls';
import {
  type DueNotice,
  forCalls,
  forCallSystem,
  forForgottenComplete,
  forLostLink,
  forShiftEnding,
  forUnread,
} from './due-notices';
import type { Follow } from './follow-state';
import { soundWarning } from './volume';

/** Keeps the phone's notifications equal to those that the state calls for. */
export function keepNoticesCurrent({ stores, device }: Core, follow: Follow): Stop {
  const { notifier, sounder } = device;
  const startedAt = performance.now();
  let posted = new Map<string, DueNotice>();
  let lostSince: number | null = null;
  /** The start by the server's time, once that is known. */
  let since: number | null = null;

  function whatIsDue(shift: Shift, now: number) {
    const { threads, openThreadId } = stores.chat.getState();
    const threadOnScreen = isInForeground() ? openThreadId : null;
    // The server's time comes with its first reply, which is after the start.
    const isTimeKnown = stores.link.getState().status !== 'connecting';
    const { active } = stores.alarms.getState();
    return [
      ...forCalls(currentCalls(stores, shift.user)),
      ...forLostLink(now - (lostSince ?? now)),
      ...forCallSystem(stores.facility.getState().callSystemOnline),
      ...(isTimeKnown ? forShiftEnding(shift, now) : []),
      ...active.flatMap((alarm) => forForgottenComplete(alarm, shift.user.id, now)),
      ...threads.flatMap((thread) =>
        since === null || thread.id === threadOnScreen ? [] : forUnread(thread, since),
      ),
    ];
  }

  function review(shift: Shift, now: number) {
    const { status } = stores.link.getState();
    lostSince = status === 'lost' ? (lostSince ?? now) : null;
    if (status === 'current') since ??= now - (performance.now() - startedAt);

    const before = posted;
    posted = new Map(whatIsDue(shift, now).map((due) => [due.notice.id, due]));

    for (const id of before.keys()) {
      if (!posted.has(id)) attempt(notifier.remove(id));
    }
    for (const [id, { notice, occasion }] of posted) {
      if (before.get(id)?.occasion === occasion) continue;
      attempt(notifier.show(notice));
      if (notice.channel === 'warnings') soundWarning(sounder);
    }
  }

  // A launch that was killed leaves its notices up. The watchdog's stays until standby is running.
  attempt(notifier.removeAllBut('watchdog'));

  return stopAll(
    follow(review),
    stores.readiness.subscribe((now, before) => {
      if (!areNoticesBlocked(before) || areNoticesBlocked(now)) return;
      for (const { notice } of posted.values()) attempt(notifier.show(notice));
    }),
  );
}
