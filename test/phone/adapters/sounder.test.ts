import '@test/fakes/fake-native-ringing';

import { NativeModules, Vibration } from 'react-native';

import { createSounder } from '@/device/phone/sounder';

import { on } from './platforms';

const { RNSound: native, VolumeManager: nativeVolume } = NativeModules;

const lastPlayer = () => native.prepare.mock.lastCall[1];

test('a tone plays with a repeating vibration', async () => {
  await createSounder().ring('urgent');

  expect(native.play).toHaveBeenCalledWith(lastPlayer(), expect.any(Function));
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('silence stops the tone and the vibration', async () => {
  const sounder = createSounder();
  await sounder.ring('urgent');
  Vibration.cancel.mockClear();

  sounder.silence();

  expect(native.release).toHaveBeenCalledWith(lastPlayer());
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('a tone that is silenced while it loads never plays', async () => {
  const sounder = createSounder();

  const ringing = sounder.ring('urgent');
  sounder.silence();
  await ringing;

  expect(native.play).not.toHaveBeenCalled();
  expect(native.release).toHaveBeenCalledWith(lastPlayer());
});

test('a new tone takes the place of the last', async () => {
  const sounder = createSounder();
  await sounder.ring('routine');
  const first = lastPlayer();

  await sounder.ring('urgent');

  expect(native.release.mock.calls).toEqual([[first]]);
});

test('a tone that cannot be loaded is reported, and the phone still vibrates', async () => {
  native.prepare.mockImplementationOnce((_file, _key, _options, loaded) => loaded({ code: -1 }));

  await expect(createSounder().ring('urgent')).rejects.toThrow('did not load');

  expect(Vibration.vibrate).toHaveBeenCalled();
});

test('a warning plays once and is released', async () => {
  await createSounder().warn();

  const [player, finish] = native.play.mock.lastCall;
  finish(true);

  expect(native.release).toHaveBeenCalledWith(player);
});

test("a warning interrupts neither an alarm's tone nor its vibration", async () => {
  const sounder = createSounder();
  await sounder.ring('urgent');

  await sounder.warn();

  expect(native.release).not.toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

on('android', () => {
  test('the tone plays on the alarm stream, so a muted ringer does not silence it', async () => {
    await createSounder().ring('urgent');

    expect(native.setCategory).toHaveBeenCalledWith('Alarm', true);
    // The stream is chosen as a sound is prepared.
    expect(native.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
      native.prepare.mock.invocationCallOrder[0],
    );
  });

  test('the tone is a raw resource that repeats with no timer', async () => {
    await createSounder().ring('urgent');

    expect(native.prepare.mock.lastCall[0]).toBe('urgent');
    expect(native.setLooping).toHaveBeenCalledWith(lastPlayer(), true);
  });

  test("the volume read is the alarm stream's, not the music's", async () => {
    nativeVolume.getVolume.mockResolvedValueOnce({ volume: 1, alarm: 0 });

    expect(await createSounder().volume()).toBe(0);
  });

  test("the volume set is the alarm stream's", async () => {
    await createSounder().setVolume(0.5);

    expect(nativeVolume.setVolume).toHaveBeenCalledWith(
      0.5,
      expect.objectContaining({ type: 'alarm' }),
    );
  });
});

on('ios', () => {
  test('the tone plays as Playback, so the silent switch does not silence it', async () => {
    await createSounder().ring('urgent');

    expect(native.setCategory).toHaveBeenCalledWith('Playback', false);
  });

  test('the tone is a bundled file that repeats with no timer', async () => {
    await createSounder().ring('urgent');

    expect(native.prepare.mock.lastCall[0]).toBe('/Domelight.app/urgent.wav');
    expect(native.setNumberOfLoops).toHaveBeenCalledWith(lastPlayer(), -1);
  });

  test('the volume read is the only one there is', async () => {
    nativeVolume.getVolume.mockResolvedValueOnce({ volume: 0.125 });

    expect(await createSounder().volume()).toBe(0.125);
  });
});
