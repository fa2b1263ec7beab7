import type { Notifier } from '@/device/notifier';
import { isSignedIn } from '@/stores/session-store';

import type { Core } from '../core';
import type { Stop } from '../while-signed-in';
import { attempt } from './attempt';
import { fixedNotice } from './fixed-notices';
import { soundWarning } from './volume';

/** Unless the caregiver signed out here, they still believe that this phone will ring. */
export const sayWhenSignInEnds = ({ stores, device }: Core): Stop =>
  stores.session.subscribe((now, before) => {
    if (!isSignedIn(before) || now.endedBy !== 'server') return;
    attempt(device.notifier.show(fixedNotice('signInEnded')));
    soundWarning(device.sounder);
  });

/** The notice that alarms have stopped names nobody, and stays until the next sign-in. */
export const clearNotices = (notifier: Notifier) => attempt(notifier.removeAllBut('signInEnded'));
