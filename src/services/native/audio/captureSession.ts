import { Platform } from 'react-native';

import {
  AudioManager,
  RecordingNotificationManager,
} from 'react-native-audio-api';

import type { CaptureListener } from '@services/audio/types';

export type CloseSession = () => Promise<void>;

const openIosSession = async (
  listener: CaptureListener,
): Promise<CloseSession> => {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    // Disables the automatic gain and filters that would alter a reed's tone.
    iosMode: 'measurement',
    // `mixWithOthers` lets a metronome or tuner app play on.
    iosOptions: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
  AudioManager.observeAudioInterruptions(true);
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') {
        listener.onInterruption();
      }
    },
  );

  return async () => {
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  };
};

/**
 * Starts the foreground service. Requests no audio focus: that would silence a
 * metronome app, and the library reports one starting exactly like a call.
 */
const openAndroidSession = async (
  listener: CaptureListener,
): Promise<CloseSession> => {
  await RecordingNotificationManager.show({
    title: 'Recording your session',
    contentText: 'Open Reedwell to stop.',
    smallIconResourceName: 'ic_notification',
    paused: false,
  });
  // The library pauses and resumes the recorder before it sends these events.
  const subscriptions = [
    RecordingNotificationManager.addEventListener(
      'recordingNotificationPause',
      () => listener.onPauseChange(true),
    ),
    RecordingNotificationManager.addEventListener(
      'recordingNotificationResume',
      () => listener.onPauseChange(false),
    ),
  ];

  return async () => {
    subscriptions.forEach(subscription => subscription.remove());
    await RecordingNotificationManager.hide();
  };
};

/** Acquires what the platform requires to record while the phone is locked. */
export const openCaptureSession = (
  listener: CaptureListener,
): Promise<CloseSession> =>
  Platform.OS === 'android'
    ? openAndroidSession(listener)
    : openIosSession(listener);
