import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { MetricRow } from '@components/MetricRow';
import { Screen } from '@components/Screen';
import { useAnnounce } from '@hooks/useAnnounce';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';
import { useTheme } from '@hooks/useTheme';
import { preferencesChanged } from '@store/preferencesSlice';
import type { RootState } from '@store/store';
import { formatInteger } from '@utils/formatNumber';

const CONTENT_BY_STATUS = {
  running: {
    title: 'Restoring your journal',
    message: 'Everything is on its way back.',
  },
  offline: {
    icon: CloudOff,
    title: 'Waiting for a connection',
    message:
      'Your backup is safe. The restore carries on as soon as you’re online.',
  },
  failed: {
    icon: CloudAlert,
    title: 'The restore was interrupted',
    message:
      'Your backup is safe. Try again to carry on from where it stopped.',
  },
};

const selectRestoreStatus = ({
  backup,
  connection,
}: RootState): keyof typeof CONTENT_BY_STATUS => {
  if (!connection.isConnected) {
    return 'offline';
  }
  return backup.failureCount > 0 ? 'failed' : 'running';
};

export const RestoreScreen = ({
  navigation,
}: RootScreenProps<'Restore'>): ReactElement => {
  const { store, sync } = useRuntime();
  const { colors } = useTheme();
  const status = useAppSelector(selectRestoreStatus);
  const { restoredCounts: counts, syncStatus } = useAppSelector(
    state => state.backup,
  );
  const hasEnded = useAppSelector(
    ({ account, backup }) => backup.isRestored || !account.profile,
  );
  useAnnounce(CONTENT_BY_STATUS[status].title);

  // However this screen closes, Android's back button included, Welcome is done.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        store.dispatch(preferencesChanged({ hasCompletedWelcome: true })),
      ),
    [navigation, store],
  );

  useEffect(() => {
    if (hasEnded) {
      navigation.goBack();
    }
  }, [hasEnded, navigation]);

  return (
    <Screen
      footer={
        <>
          {status === 'failed' && (
            <Button
              label="Try again"
              isBusy={syncStatus === 'running'}
              onPress={sync.syncNow}
            />
          )}
          <Button
            variant="text"
            label={
              status === 'running'
                ? 'Continue while it restores'
                : 'Finish later'
            }
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState {...CONTENT_BY_STATUS[status]}>
        <View style={styles.counts}>
          <MetricRow
            metrics={[
              { label: 'Reeds', value: formatInteger(counts.reeds) },
              { label: 'Sessions', value: formatInteger(counts.sessions) },
              { label: 'Recordings', value: formatInteger(counts.recordings) },
            ]}
          />
        </View>
        {status === 'running' && (
          <ActivityIndicator aria-label="Restoring" color={colors.accent} />
        )}
      </EmptyState>
    </Screen>
  );
};

const styles = StyleSheet.create({ counts: { alignSelf: 'stretch' } });
