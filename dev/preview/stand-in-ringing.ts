import { Asset } from 'expo-asset';

import type { Device } from '@/device/device';
import type { KeyValueStore } from '@/device/key-value-store';
import { createPushRoute } from '@/device/push-route';
import type { Sounder } from '@/device/sounder';
import routine from '@assets/sounds/routine.wav';
import urgent from '@assets/sounds/urgent.wav';
import warning from '@assets/sounds/warning.wav';

const TONES = { routine, urgent, warning };

/** The tones are made to carry from a pocket, which is too much at a desk. */
const DESK_VOLUME = 0.3;

const nothing = async () => undefined;

function play(tone: keyof typeof TONES, loop: boolean) {
  const audio = new Audio(Asset.fromModule(TONES[tone]).uri);
  audio.loop = loop;
  audio.volume = DESK_VOLUME;
  // A browser plays nothing until the page has been clicked. The app rings again soon after.
  audio.play().catch(nothing);
  return audio;
}

function browserSounder(): Sounder {
  let playing: HTMLAudioElement | undefined;
  return {
    async ring(tone) {
      playing?.pause();
      playing = play(tone, true);
    },
    silence: () => playing?.pause(),
    warn: async () => void play('warning', false),
    volume: async () => DESK_VOLUME,
    setVolume: nothing,
  };
}

/** A preview plays the real tones. It has no notification shade, and no settings to get wrong. */
export const createStandInRinging = (
  storage: KeyValueStore,
): Pick<Device, 'push' | 'notifier' | 'sounder' | 'standby'> => ({
  push: {
    ...createPushRoute(storage),
    permission: async () => 'granted',
    requestPermission: nothing,
  },
  sounder: browserSounder(),
  notifier: {
    show: nothing,
    showLater: nothing,
    remove: nothing,
    removeAllBut: nothing,
    onPress: () => nothing,
    isAlarmChannelOff: async () => false,
    openAlarmChannelSettings: nothing,
    openSettings: nothing,
  },
  standby: {
    worksWhenClosed: true,
    start: nothing,
    describe: nothing,
    stop: nothing,
    isBatteryLimited: async () => false,
    openBatterySettings: nothing,
  },
});
