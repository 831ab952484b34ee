import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';

import { PlaybackOutput } from '@components/audio/PlaybackOutput';
import { RecordingRow } from '@components/audio/RecordingRow';
import { ListGroupItem } from '@components/ListGroupItem';
import { ScreenList } from '@components/ScreenList';
import { SectionHeader } from '@components/SectionHeader';
import { getPlayingRecordingId } from '@domain/audio/playback';
import type { Recording } from '@domain/records';
import { useToday } from '@hooks/useToday';
import { formatCount } from '@utils/formatNumber';

import { PlayerPanel } from './PlayerPanel';
import { RecordingMenu } from './RecordingMenu';
import { TrackPickerSheet } from './TrackPickerSheet';
import { useBlindTest } from './useBlindTest';
import { useListPlayback } from './useListPlayback';

type RecordingListProps = {
  /** At least one, all of the reed that is labelled `reedLabel`. */
  recordings: Recording[];
  reedLabel: string;
  title: string;
};

export const RecordingList = ({
  recordings,
  reedLabel,
  title,
}: RecordingListProps): ReactElement => {
  const today = useToday();
  const listRef = useRef<FlashListRef<Recording>>(null);
  const player = useListPlayback(recordings[0]);
  const blindTest = useBlindTest(player);
  const [menuRecording, setMenuRecording] = useState<Recording | null>(null);
  const [pickerTrackIndex, setPickerTrackIndex] = useState<number | null>(null);

  const { dispatch } = player;
  const playingRecordingId = getPlayingRecordingId(player.playback);
  // The rows would give away which recording is playing.
  const isListHidden = blindTest.trackOrder !== null;

  const renderRow = useCallback<ListRenderItem<Recording>>(
    ({ item, index }) => (
      <ListGroupItem
        isFirst={index === 0}
        isLast={index === recordings.length - 1}
      >
        <RecordingRow
          recording={item}
          today={today}
          isPlaying={item.id === playingRecordingId}
          dispatch={dispatch}
          onOpenMenu={setMenuRecording}
        />
      </ListGroupItem>
    ),
    [dispatch, recordings.length, playingRecordingId, today],
  );

  const startComparison = (recording: Recording): void => {
    dispatch({ type: 'load', recordings: [recording] });
    listRef.current?.scrollToTop();
    setPickerTrackIndex(1);
  };

  return (
    <View style={styles.container}>
      <ScreenList
        ref={listRef}
        data={isListHidden ? [] : recordings}
        keyExtractor={recording => recording.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <PlayerPanel
              {...player}
              blindTest={blindTest}
              onPickTrack={setPickerTrackIndex}
            />
            {!isListHidden && (
              <SectionHeader
                title={title}
                detail={formatCount(recordings.length, 'recording')}
              />
            )}
          </>
        }
      />
      <PlaybackOutput {...player} />
      <RecordingMenu
        recording={menuRecording}
        reedLabel={reedLabel}
        onCompare={startComparison}
        onClose={() => setMenuRecording(null)}
      />
      <TrackPickerSheet
        {...player}
        reedId={recordings[0].reedId}
        trackIndex={pickerTrackIndex}
        onClose={() => setPickerTrackIndex(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });
