import type { ReactElement } from 'react';

import { BackupStatusCard } from '@components/account/BackupStatusCard';
import { CommunitySettingsSection } from '@components/community/CommunitySettingsSection';
import { Screen } from '@components/Screen';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PlayingSection } from './PlayingSection';

export const SettingsScreen = (): ReactElement => (
  <Screen variant="tab" title="Settings">
    <BackupStatusCard />
    <AppearanceSection />
    <PlayingSection />
    <DataSection />
    <CommunitySettingsSection />
    <AccountSection />
  </Screen>
);
