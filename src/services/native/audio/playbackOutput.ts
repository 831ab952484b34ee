import once from 'lodash/once';
import { AudioContext, AudioManager } from 'react-native-audio-api';
import { Observable, share } from 'rxjs';

import { createTaskQueue } from '@utils/createTaskQueue';
import { logError } from '@utils/logError';

/** One context for all players, so that both sides of A/B share a clock. */
export const getAudioContext = once(() => new AudioContext());

/** The library's thread pool could run a `resume` before an earlier `suspend`. */
const enqueueStateChange = createTaskQueue();

/**
 * Keeps the audio output running while it has subscribers, and emits when a
 * call, another app or, on iOS, unplugged headphones should pause them.
 */
export const playbackOutput = new Observable<void>(subscriber => {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
  });
  AudioManager.observeAudioInterruptions('gainTransient');
  enqueueStateChange(() => getAudioContext().resume()).catch(error =>
    subscriber.error(error),
  );

  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        subscriber.next();
      }
    }),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        subscriber.next();
      }
    }),
  ];

  return () => {
    subscriptions.forEach(subscription => subscription.remove());
    AudioManager.observeAudioInterruptions(false);
    // A running context renders silence, which keeps the app awake on iOS.
    enqueueStateChange(() => getAudioContext().suspend()).catch(error =>
      logError('Suspending the audio context failed', error),
    );
  };
}).pipe(share());
