import type { KeyValueStore } from '@/device/key-value-store';
import type { Notice, Notifier, Press, Words } from '@/device/notifier';
import { createPushRoute } from '@/device/push-route';
import type { Permission, PushService } from '@/device/push-service';
import type { AlarmTone, Sounder } from '@/device/sounder';
import type { Standby } from '@/device/standby';
import type { Push } from '@contract/events';

function fakeNotifier(settings: { isAlarmChannelOff: boolean; opened: string[] }) {
  const shown = new Map<string, Notice>();
  const scheduled = new Map<string, Notice & { dueAt: number }>();
  /** Every posting, including those since removed or replaced. */
  const history: Notice[] = [];
  let launchedBy: Press | null = null;
  let hearPress: ((press: Press) => void) | null = null;

  async function remove(id: string) {
    shown.delete(id);
    scheduled.delete(id);
  }

  const notifier: Notifier = {
    async show(notice) {
      shown.set(notice.id, notice);
      history.push(notice);
    },
    async showLater(notice, delayMs) {
      scheduled.set(notice.id, { ...notice, dueAt: Date.now() + delayMs });
    },
    remove,
    async removeAllBut(keptId) {
      [...shown.keys(), ...scheduled.keys()].filter((id) => id !== keptId).forEach(remove);
    },
    onPress(handler) {
      hearPress = handler;
      if (launchedBy) Promise.resolve(launchedBy).then(handler);
      launchedBy = null;
      return () => void (hearPress = null);
    },
    isAlarmChannelOff: async () => settings.isAlarmChannelOff,
    openAlarmChannelSettings: async () => void settings.opened.push('alarmChannel'),
    openSettings: async () => void settings.opened.push('notifications'),
  };

  /** Presses a notification that is showing. If the app is not running, its next launch hears. */
  function press(noticeId: string, action: Press['action'] = 'open') {
    if (!shown.has(noticeId)) throw new Error(`No notification ${noticeId} is showing`);
    if (hearPress) hearPress({ noticeId, action });
    else launchedBy = { noticeId, action };
  }

  return Object.assign(notifier, { shown, scheduled, history, press });
}

function fakeSounder() {
  const state = { playing: null as AlarmTone | null, warnings: 0, level: 0.8 };
  const sounder: Sounder = {
    ring: async (tone) => void (state.playing = tone),
    silence: () => void (state.playing = null),
    warn: async () => void state.warnings++,
    volume: async () => state.level,
    setVolume: async (volume) => void (state.level = volume),
  };
  return Object.assign(state, sounder);
}

function fakeStandby(settings: { isBatteryLimited: boolean; opened: string[] }) {
  const state = { isRunning: false, isRefused: false, standing: null as Words | null };
  const standby: Standby = {
    worksWhenClosed: true,
    async start() {
      if (state.isRefused) throw new Error('The system refused the service');
      state.isRunning = true;
    },
    describe: async (words) => void (state.standing = words),
    stop: async () => void Object.assign(state, { isRunning: false, standing: null }),
    isBatteryLimited: async () => settings.isBatteryLimited,
    openBatterySettings: async () => void settings.opened.push('battery'),
  };
  return Object.assign(state, standby);
}

/** The parts of a phone that ring. `push.deliver` emits an alarm event on demand. */
export function createFakeRinging(storage: KeyValueStore) {
  /** What the phone's user has chosen in its Settings, and which of their pages were opened. */
  const settings = {
    permission: 'granted' as Permission,
    answerWhenAsked: 'granted' as Permission,
    isAlarmChannelOff: false,
    isBatteryLimited: false,
    opened: [] as string[],
  };

  const push: PushService = {
    ...createPushRoute(storage),
    permission: async () => settings.permission,
    requestPermission: async () => void (settings.permission = settings.answerWhenAsked),
  };
  const pushes: Push[] = [];
  push.onReceive((received) => pushes.push(received));

  return {
    settings,
    push,
    pushes,
    notifier: fakeNotifier(settings),
    sounder: fakeSounder(),
    standby: fakeStandby(settings),
  };
}
