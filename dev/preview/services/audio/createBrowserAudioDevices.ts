import type { AudioDevices } from '@services/audio/types';

import { BrowserAudioPlayer } from './BrowserAudioPlayer';
import { createBrowserMediaFiles } from './mediaFiles';
import { createBrowserRecorder } from './recorder';

export const createBrowserAudioDevices = (): AudioDevices => ({
  recorder: createBrowserRecorder(),
  mediaFiles: createBrowserMediaFiles(),
  AudioPlayer: BrowserAudioPlayer,
});
