import type { ReactElement } from 'react';

import { Screen } from '@components/Screen';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupStatusCard } from './BackupStatusCard';
import { CommunitySection } from './CommunitySection';
import { DataSection } from './DataSection';
import { PlayingSection } from './PlayingSection';

export const SettingsScreen = (): ReactElement => (
  <Screen variant="tab" title="Settings">
    <BackupStatusCard />
    <AppearanceSection />
    <PlayingSection />
    <DataSection />
    <CommunitySection />
    <AccountSection />
  </Screen>
);
