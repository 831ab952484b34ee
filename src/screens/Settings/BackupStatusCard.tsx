import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import type { ColorName } from '@/theme/colors';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Icon } from '@components/Icon';
import { ListRow } from '@components/ListRow';
import { Notice } from '@components/Notice';
import { Skeleton } from '@components/Skeleton';
import type { BackupStatus } from '@domain/backup';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRuntime } from '@hooks/useRuntime';
import { useTheme } from '@hooks/useTheme';

import { describeBackup } from './describeBackup';
import { useBackupSummary } from './useBackupSummary';

const CLOCK_INTERVAL_MS = 30_000;
const CARD_HEIGHT = 80;

const ICONS: Record<BackupStatus, { icon: LucideIcon; color: ColorName }> = {
  signedOut: { icon: CloudOff, color: 'textSecondary' },
  signInRequired: { icon: CloudAlert, color: 'danger' },
  offline: { icon: CloudOff, color: 'textSecondary' },
  restoring: { icon: CloudDownload, color: 'accent' },
  syncing: { icon: CloudSync, color: 'accent' },
  failed: { icon: CloudAlert, color: 'danger' },
  rejected: { icon: CloudAlert, color: 'danger' },
  uploadFailed: { icon: CloudAlert, color: 'danger' },
  pending: { icon: CloudUpload, color: 'accent' },
  backedUp: { icon: CloudCheck, color: 'success' },
};

export const BackupStatusCard = (): ReactElement => {
  const navigation = useNavigation();
  const { sync } = useRuntime();
  const { spacing } = useTheme();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const summary = useBackupSummary();

  if (summary.status === 'loading') {
    return <Skeleton height={CARD_HEIGHT} />;
  }
  if (summary.status === 'error') {
    return (
      <Notice
        tone="danger"
        message="Couldn’t check your backup."
        action={{ label: 'Try again', onPress: summary.retry }}
      />
    );
  }

  const { status } = summary.data;
  const isSignedOut = status === 'signedOut' || status === 'signInRequired';
  return (
    <Card isPadded={false} style={{ paddingVertical: spacing.sm }}>
      <ListRow
        {...describeBackup(summary.data, now)}
        leading={<Icon {...ICONS[status]} size={26} />}
        trailing={
          isSignedOut ? (
            <Button
              size="compact"
              label="Sign in"
              onPress={() => navigation.navigate('SignInEmail')}
            />
          ) : (
            <Button
              variant="secondary"
              size="compact"
              label="Sync now"
              isDisabled={status === 'offline'}
              onPress={sync.syncNow}
            />
          )
        }
      />
    </Card>
  );
};
