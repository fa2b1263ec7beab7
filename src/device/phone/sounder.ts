import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { getVolume, setVolume } from 'react-native-volume-manager';

import type { Sounder } from '../sounder';

const isAndroid = Platform.OS === 'android';

/** In step with the tones. Android takes pauses and buzzes in turn; iOS, gaps between buzzes. */
const VIBRATIONS = isAndroid
  ? {
      urgent: [150, 540, 160, 540, 160, 540, 910],
      routine: [150, 800, 5050],
      warning: [50, 300, 50, 300, 50, 700],
    }
  : { urgent: [0, 700, 700, 1600], routine: [0, 6000], warning: [0, 700] };

type PlayedTone = keyof typeof VIBRATIONS;

function load(tone: PlayedTone) {
  // Android pauses a sound that does not mix as soon as another app plays. On iOS the library's
  // mixing options are not valid for Playback, the category that ignores the silent switch.
  if (isAndroid) Sound.setCategory('Alarm', true);
  else Sound.setCategory('Playback', false);

  return new Promise<Sound>((resolve, reject) => {
    const sound: Sound = new Sound(`${tone}.wav`, Sound.MAIN_BUNDLE, (cause: unknown) =>
      cause ? reject(new Error(`The ${tone} tone did not load`, { cause })) : resolve(sound),
    );
  });
}

export function createSounder(): Sounder {
  let wanted: Promise<Sound> | null = null;
  let playing: Sound | null = null;

  function silence() {
    Vibration.cancel();
    playing?.release();
    playing = null;
    wanted = null;
  }

  return {
    async ring(tone) {
      silence();
      Vibration.vibrate(VIBRATIONS[tone], true);
      const loading = load(tone);
      wanted = loading;
      const sound = await loading;
      if (wanted === loading) playing = sound.setNumberOfLoops(-1).play();
      else sound.release();
    },

    silence,

    async warn() {
      if (!wanted) Vibration.vibrate(VIBRATIONS.warning);
      const sound = await load('warning');
      sound.play(() => sound.release());
    },

    async volume() {
      // Android reports each of its streams, though the library's types list none of them.
      const levels: { volume: number; alarm?: number } = await getVolume();
      return levels.alarm ?? levels.volume;
    },

    // Unless it is told to show the volume panel, the library hides it on iOS from then on.
    setVolume: (volume) => setVolume(volume, { type: 'alarm', showUI: true }),
  };
}
