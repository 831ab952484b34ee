import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Timer from 'lucide-react-native/icons/timer';

import type { Theme } from '@/theme/theme';
import { Button } from '@components/Button';
import { RetireSheet } from '@components/reed/RetireSheet';
import type { Reed } from '@domain/reed';
import { useAppSelector } from '@hooks/useAppSelector';
import { useStartSession } from '@hooks/useStartSession';
import { useThemedStyles } from '@hooks/useTheme';
import { useUnretireReed } from '@hooks/useUnretireReed';

type ReedDetailFooterProps = { reed: Reed };

export const ReedDetailFooter = ({
  reed,
}: ReedDetailFooterProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const startSession = useStartSession();
  const unretireReed = useUnretireReed();
  const isRunning = useAppSelector(
    state => state.runningSession?.reedId === reed.id,
  );
  const [isRetireSheetOpen, setIsRetireSheetOpen] = useState(false);

  return (
    <View>
      {reed.status === 'retired' && !isRunning ? (
        <Button
          variant="secondary"
          icon={ArchiveRestore}
          label="Unretire"
          onPress={() => unretireReed(reed)}
        />
      ) : (
        <View style={styles.buttons}>
          {!isRunning && (
            <Button
              variant="secondary"
              label="Retire"
              onPress={() => setIsRetireSheetOpen(true)}
            />
          )}
          <Button
            icon={Timer}
            label={isRunning ? 'Open Session' : 'Start Session'}
            onPress={() => startSession(reed.id)}
            style={styles.primary}
          />
        </View>
      )}
      <RetireSheet
        reed={isRetireSheetOpen ? reed : null}
        onClose={() => setIsRetireSheetOpen(false)}
      />
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    primary: { flexGrow: 1 },
  });
