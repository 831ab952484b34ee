import type { ReactElement } from 'react';

import { Screen } from '@components/Screen';

import { AppearanceSection } from './AppearanceSection';
import { PlayingSection } from './PlayingSection';

export const SettingsScreen = (): ReactElement => (
  <Screen variant="tab" title="Settings">
    <AppearanceSection />
    <PlayingSection />
  </Screen>
);
