import { t } from 'i18next';

import { onForegroundChange } from '@/device/foreground';
import type { Words } from '@/device/notifier';
import type { Stores } from '@/stores';
import type { Shift } from '@/stores/session-store';
import type { User } from '@contract/accounts';

import type { Core } from '../core';
import { type Stop, stopAll } from '../while-signed-in';
import { attempt } from './attempt';
import { fixedNotice } from './fixed-notices';
import { type Follow, hasPassed } from './follow-state';

const WATCHDOG_MS = 120_000;
const BEAT_MS = 30_000;

/** The standing notification promises alarms only while one could really arrive. */
function standingWords({ link, facility }: Stores, user: User): Words {
  const words = (state: 'connecting' | 'noAlarms' | 'listening') => ({
    title: t(`ringing.standing.${state}`),
    body: t('ringing.standing.signedInAs', { name: user.displayName }),
  });

  const { status } = link.getState();
  if (status === 'connecting') return words('connecting');
  if (status === 'lost') return fixedNotice('linkLost');
  if (!facility.getState().callSystemOnline) return fixedNotice('callSystemSilent');
  return words(user.role === 'caregiver' && user.zoneIds.length > 0 ? 'listening' : 'noAlarms');
}

/**
 * Keeps the app running through a sign-in. In case that fails, a watchdog notification is left
 * with the system and put off at every beat, so it shows only once the beats have stopped.
 */
export function createStandby({ stores, device: { standby, notifier } }: Core, follow: Follow) {
  const { readiness } = stores;
  let starting: Promise<void> | null = null;

  const putOffWatchdog = () => attempt(notifier.showLater(fixedNotice('watchdog'), WATCHDOG_MS));

  async function restart() {
    const thisStart = standby.start();
    starting = thisStart;
    readiness.setState({ standby: 'pending' });
    const [{ status }] = await Promise.allSettled([thisStart]);
    if (starting !== thisStart) return;

    if (status === 'fulfilled') {
      attempt(notifier.remove('watchdog'));
      putOffWatchdog();
    }
    readiness.setState({ standby: status === 'fulfilled' ? 'ok' : 'failed' });
  }

  function run(): Stop {
    let lastBeat = stores.clock.getState().now();
    let standingTitle: string | null = null;

    function review({ user }: Shift, now: number) {
      if (hasPassed(BEAT_MS, lastBeat, now)) {
        // Android does not say when it has stopped the service. A gap in the beats does.
        const wasFrozen = hasPassed(WATCHDOG_MS, lastBeat, now);
        lastBeat = now;
        // Android drops updates that come in a burst, so the words are repeated at each beat.
        standingTitle = null;
        putOffWatchdog();
        if (wasFrozen) void restart();
      }

      const words = readiness.getState().standby === 'ok' ? standingWords(stores, user) : null;
      if (words && words.title !== standingTitle) attempt(standby.describe(words));
      standingTitle = words?.title ?? null;
    }

    putOffWatchdog();
    void restart();
    return stopAll(
      follow(review),
      // Android may refuse a service to an app in the background, but not to one on the screen.
      onForegroundChange((inForeground) => {
        if (inForeground && readiness.getState().standby !== 'ok') void restart();
      }),
      () => {
        starting = null;
        attempt(standby.stop());
      },
    );
  }

  return { run, restart };
}
