import { View } from 'react-native';

import { BehaviorSubject } from 'rxjs';

import type {
  ConnectionState,
  DatePickerProps,
  Services,
} from '@services/types';

import { createTestAudioDevices } from './audioDevices';
import { createSqliteFactory } from './database';

export const GRANTED = { isGranted: true, canScheduleExactly: true };

export const createMemoryStorage = () => {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      values.set(key, value);
    },
    removeItem: async (key: string) => {
      values.delete(key);
    },
  };
};

/** Connected to Wi-Fi until a test calls `setConnection`. */
const createTestConnectivity = () => {
  const connection = new BehaviorSubject({ isConnected: true, isWifi: true });
  return {
    setConnection: (state: ConnectionState) => connection.next(state),
    subscribe: (listener: (state: ConnectionState) => void) => {
      const subscription = connection.subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
};

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
const TestDatePicker = (props: DatePickerProps) => (
  <View testID="date-picker" {...props} />
);

export const createTestServices = () => {
  const keystore = createMemoryStorage();
  return {
    // `fetch` refuses port 1 without opening a socket.
    apiUrl: 'http://127.0.0.1:1',
    createDatabaseAdapter: createSqliteFactory(),
    keyValueStorage: createMemoryStorage(),
    tokenStorage: {
      readTokens: () => keystore.getItem('tokens'),
      writeTokens: tokens => keystore.setItem('tokens', tokens),
      clearTokens: () => keystore.removeItem('tokens'),
    },
    connectivity: createTestConnectivity(),
    audio: createTestAudioDevices(),
    haptics: { triggerFeedback: jest.fn() },
    DatePicker: TestDatePicker,
    notifications: {
      getPermission: jest.fn().mockResolvedValue(GRANTED),
      requestPermission: jest.fn().mockResolvedValue(GRANTED),
      openExactAlarmSettings: jest.fn().mockResolvedValue(undefined),
      scheduleNotification: jest.fn().mockResolvedValue(undefined),
      cancelNotification: jest.fn().mockResolvedValue(undefined),
    },
    system: {
      setKeepAwake: jest.fn(),
      setColorScheme: jest.fn(),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    documentPicker: { pickCsvFile: jest.fn().mockResolvedValue(null) },
  } satisfies Services;
};
