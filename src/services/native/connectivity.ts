import { AppState } from 'react-native';

import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import isEqual from 'lodash/isEqual';

import type { ConnectionState, Connectivity } from '@services/types';

export const createNativeConnectivity = (): Connectivity => {
  // NetInfo's default reachability test polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS reports no change that happened while the app was suspended.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe: listener => {
      let previousState: ConnectionState | undefined;

      return NetInfo.addEventListener(({ isConnected, type }) => {
        const state = {
          isConnected: isConnected === true,
          isWifi: type === NetInfoStateType.wifi,
        };
        // NetInfo also emits for details such as the signal strength.
        if (!isEqual(state, previousState)) {
          previousState = state;
          listener(state);
        }
      });
    },
  };
};
