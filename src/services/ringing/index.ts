import type { Press } from '@/device/notifier';
import { isSignedIn } from '@/stores/session-store';

import type { Core } from '../core';
import { stopAll, whileSignedIn } from '../while-signed-in';
import { currentCalls } from './calls';
import { createFollower } from './follow-state';
import { keepNoticesCurrent } from './notice-board';
import { destinationOf } from './notice-ids';
import { sayWhenPaused } from './paused';
import { createPhoneSettings } from './phone-settings';
import { createRegistration } from './registration';
import { ringWhileCalled } from './ringer';
import { sayWhenSignInEnds } from './sign-in-ended';
import { createStandby } from './standby';

/** Everything that gets the attention of a caregiver who is not looking at the screen. */
export function createRinging(core: Core) {
  const { session, clock, ringing, destination } = core.stores;
  const follow = createFollower(core);
  const registration = createRegistration(core);
  const phoneSettings = createPhoneSettings(core);
  const standby = createStandby(core, follow);

  function hush() {
    const { shift } = session.getState();
    if (!shift) return;
    const callKeys = currentCalls(core.stores, shift.user).map((call) => call.key);
    ringing.setState({ hush: { at: clock.getState().now(), callKeys } });
  }

  function answerPress({ noticeId, action }: Press) {
    if (!isSignedIn(session.getState())) return;
    if (action === 'hush') hush();
    else destination.setState({ pending: destinationOf(noticeId) });
  }

  return {
    start: () =>
      stopAll(
        core.device.notifier.onPress(answerPress),
        sayWhenSignInEnds(core),
        whileSignedIn(session, () =>
          stopAll(
            ringWhileCalled(core, follow),
            keepNoticesCurrent(core, follow),
            sayWhenPaused(core),
            standby.run(),
            registration.run(),
            phoneSettings.watch(),
          ),
        ),
      ),

    hush,
    testSound: () => ringing.setState({ testStartedAt: clock.getState().now() }),
    allowNotifications: phoneSettings.allowNotifications,
    restartStandby: standby.restart,
    registerPhone: registration.registerNow,
  };
}
