import type { ComponentType } from 'react';

import type { AdapterFactory } from '@database/openDatabase';

import type { AudioDevices } from './audio/types';

export type Unsubscribe = () => void;

/** Small values that belong to this device and are never synced. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

/** One secret string in the platform keystore. */
export type TokenStorage = {
  readTokens: () => Promise<string | null>;
  writeTokens: (serializedTokens: string) => Promise<void>;
  clearTokens: () => Promise<void>;
};

export type ConnectionState = { isConnected: boolean; isWifi: boolean };

export type Connectivity = {
  /** Calls `listener` with the current state, then with each change. */
  subscribe: (listener: (state: ConnectionState) => void) => Unsubscribe;
};

export type HapticEvent = 'start' | 'stop' | 'targetReached' | 'selection';

export type Haptics = {
  triggerFeedback: (event: HapticEvent) => void;
};

export type DatePickerProps = {
  accessibilityLabel: string;
  mode: 'date' | 'time' | 'datetime';
  colorScheme: 'light' | 'dark';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

export type LocalNotification = {
  /** Scheduling the same id again replaces the earlier notification. */
  id: string;
  channel: 'stepTarget' | 'dailyReminder';
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. A past time schedules nothing. */
  triggerAt: number;
  /** Vibrates without a sound. */
  isSilent: boolean;
};

export type NotificationPermission = {
  isGranted: boolean;
  /** False where Android may deliver a scheduled notification late. */
  canScheduleExactly: boolean;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openExactAlarmSettings: () => Promise<void>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
};

export type SystemControls = {
  setKeepAwake: (isEnabled: boolean) => void;
  /** Themes what the platform draws: keyboard, pickers and navigation bar. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'system') => void;
  openAppSettings: () => Promise<void>;
};

export type SharedFile = { fileName: string; mimeType: string };

/** The system share sheet. Closing it without sharing is not an error. */
export type Sharing = {
  shareText: (file: SharedFile & { text: string }) => Promise<void>;
  shareFile: (file: SharedFile & { uri: string }) => Promise<void>;
};

export type PickedFile = {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
};

export type DocumentPicker = {
  /** Resolves to null when the player cancels. */
  pickCsvFile: () => Promise<PickedFile | null>;
};

/** Everything that only a phone has. An entry point passes it to `App`. */
export type Services = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  createDatabaseAdapter: AdapterFactory;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  audio: AudioDevices;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
  notifications: Notifications;
  system: SystemControls;
  sharing: Sharing;
  documentPicker: DocumentPicker;
};
