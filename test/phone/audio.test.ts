import { DeviceEventEmitter, Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { recorder } from '../../app/src/device/recorder';
import { createSound } from '../../app/src/device/sound';
import { nativeModules, nativeSound } from './support/nativeModules';
import { describePlatform } from './support/platform';

describe('recorder', () => {
  test('records metered mono audio to a plain path in the caches directory', async () => {
    await recorder.startRecording(jest.fn());
    expect(nativeSound.startRecorder).toHaveBeenCalledWith(
      expect.stringMatching(/^\/caches\/account\/[\w-]+\.m4a$/),
      expect.objectContaining({ AudioChannels: 1 }),
      true,
    );
  });

  test('returns a different file for each recording', async () => {
    await recorder.startRecording(jest.fn());
    const firstRecording = await recorder.stopRecording();
    await recorder.startRecording(jest.fn());
    expect((await recorder.stopRecording()).uri).not.toBe(firstRecording.uri);
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('reports %d dB as level %d', async (currentMetering, expectedLevel) => {
    const onLevel = jest.fn();
    await recorder.startRecording(onLevel);
    nativeSound.addRecordBackListener.mock.lastCall[0]({ currentMetering });
    expect(onLevel).toHaveBeenCalledWith(expectedLevel);
  });
});

describe('streak sound', () => {
  const ANDROID_RINGER_MODES = { silent: 0, vibrate: 1, normal: 2 };

  function playInRingerMode(mode: keyof typeof ANDROID_RINGER_MODES) {
    const sound = createSound();
    nativeModules.VolumeManager.getRingerMode.mockResolvedValue(ANDROID_RINGER_MODES[mode]);
    DeviceEventEmitter.emit('RNVMSilentEvent', { isMuted: mode !== 'normal' });
    return sound.playStreakSound();
  }

  test('plays the bundled file when the ringer is on', async () => {
    getBundleId.mockReturnValue('app.katori');
    await playInRingerMode('normal');
    expect(nativeSound.startPlayer).toHaveBeenCalledWith(
      Platform.select({
        ios: '/Katori.app/streak.wav',
        android: 'android.resource://app.katori/raw/streak',
      }),
    );
  });

  test.each(['silent', 'vibrate'])('plays nothing in %s mode', async mode => {
    await playInRingerMode(mode);
    expect(nativeSound.startPlayer).not.toHaveBeenCalled();
  });

  test('resolves when the player fails', async () => {
    nativeSound.startPlayer.mockRejectedValueOnce(new Error('Session activation failed'));
    await expect(playInRingerMode('normal')).resolves.toBeUndefined();
  });

  describePlatform('ios', () => {
    test('plays nothing until the silent switch has been read', async () => {
      await createSound().playStreakSound();
      expect(nativeSound.startPlayer).not.toHaveBeenCalled();
    });

    test('releases the audio session when playback ends', async () => {
      await playInRingerMode('normal');
      nativeSound.addPlaybackEndListener.mock.lastCall[0]();
      expect(nativeModules.VolumeManager.setActive.mock.lastCall[0]).toBe(false);
    });
  });
});
