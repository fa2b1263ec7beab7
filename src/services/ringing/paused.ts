import { onForegroundChange } from '@/device/foreground';

import type { Core } from '../core';
import type { Stop } from '../while-signed-in';
import { attempt } from './attempt';
import { fixedNotice } from './fixed-notices';

/** An app that is about to be suspended says so, and leaves word for the end of the shift. */
export function sayWhenPaused({ stores, device: { notifier, standby } }: Core): Stop {
  return onForegroundChange((inForeground) => {
    const { shift } = stores.session.getState();
    if (standby.worksWhenClosed || !shift) return;

    if (inForeground) {
      attempt(notifier.remove('paused'));
      attempt(notifier.remove('shiftOver'));
    } else {
      const shiftLeftMs = Date.parse(shift.expiresAt) - stores.clock.getState().now();
      attempt(notifier.show(fixedNotice('paused')));
      attempt(notifier.showLater(fixedNotice('shiftOver'), shiftLeftMs));
    }
  });
}
