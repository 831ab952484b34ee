import { Appearance, Linking } from 'react-native';

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { SystemControls } from '@services/types';

export const createNativeSystemControls = (): SystemControls => ({
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  openAppSettings: () => Linking.openSettings(),
});
