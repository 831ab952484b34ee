import type { AudioDevices } from '@services/audio/types';

import { createNativeMediaFiles } from './mediaFiles';
import { NativeAudioPlayer } from './NativeAudioPlayer';
import { createNativeRecorder } from './recorder';

export const createNativeAudioDevices = (): AudioDevices => ({
  recorder: createNativeRecorder(),
  mediaFiles: createNativeMediaFiles(),
  AudioPlayer: NativeAudioPlayer,
});
