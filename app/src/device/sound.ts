import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import { MainBundlePath } from 'react-native-fs';
import { Sound as Player } from 'react-native-nitro-sound';
import { RINGER_MODE, VolumeManager } from 'react-native-volume-manager';
import type { Sound } from '../types/device.types';

function getStreakSoundUri(): string {
  return Platform.OS === 'ios'
    ? `${MainBundlePath}/streak.wav`
    : `android.resource://${getBundleId()}/raw/streak`;
}

/** The player ignores silent mode on both platforms, so the ringer state is checked first. */
export function createSound(): Sound {
  // iOS reports the silent switch only through a polling listener. Unknown counts as silent.
  let isSilentSwitchOn = true;
  VolumeManager.addSilentListener(({ isMuted }) => {
    isSilentSwitchOn = isMuted;
  });

  async function isSilentMode(): Promise<boolean> {
    return Platform.OS === 'ios'
      ? isSilentSwitchOn
      : (await VolumeManager.getRingerMode()) !== RINGER_MODE.normal;
  }

  return {
    async playStreakSound() {
      try {
        if (await isSilentMode()) {
          return;
        }
        // The player leaves the iOS audio session active, which keeps other apps' music paused.
        Player.addPlaybackEndListener(() => void VolumeManager.setActive(false));
        await Player.startPlayer(getStreakSoundUri());
      } catch {
        // Playback fails during a phone call. The celebration continues without sound.
      }
    },
  };
}
