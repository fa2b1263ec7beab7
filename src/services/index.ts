import type { Device } from '@/device/device';

import { createAccount, endShiftWhenOutOfReach } from './account';
import { createAlarmActions } from './alarm-actions';
import { createChatSync, purgeExpiredMessages } from './chat-sync';
import { createCore } from './core';
import { createOutbox } from './outbox';
import { createRinging } from './ringing';
import { stayConnected } from './stay-connected';
import { stopAll, whileSignedIn } from './while-signed-in';
import { wipeWhenSignedOut } from './wipe';

/** Starts everything that runs without a screen. It outlives the React tree. */
export function startServices(device: Device) {
  const core = createCore(device);
  const outbox = createOutbox(core);
  const chat = createChatSync(core);
  const ringing = createRinging(core);

  const stop = stopAll(
    whileSignedIn(core.stores.session, () =>
      stopAll(
        purgeExpiredMessages(core),
        outbox.resume(),
        stayConnected(core),
        endShiftWhenOutOfReach(core),
      ),
    ),
    ringing.start(),
    wipeWhenSignedOut(core),
  );

  return {
    ...core,
    account: createAccount(core, ringing.registerPhone),
    alarmActions: createAlarmActions(core),
    chat,
    outbox,
    ringing,
    stop,
  };
}

export type Services = ReturnType<typeof startServices>;
