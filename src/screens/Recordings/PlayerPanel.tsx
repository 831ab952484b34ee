import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';

import type { Theme } from '@/theme/theme';
import type { PlaybackProps } from '@components/audio/PlaybackOutput';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { SwitchRow } from '@components/SwitchRow';
import { useThemedStyles } from '@hooks/useTheme';

import { BlindTestCard } from './BlindTestCard';
import { BlindTestNotice } from './BlindTestNotice';
import { PlayerCard } from './PlayerCard';
import type { BlindTest } from './useBlindTest';

type PlayerPanelProps = PlaybackProps & {
  blindTest: BlindTest;
  onPickTrack: (trackIndex: number) => void;
};

export const PlayerPanel = ({
  blindTest,
  onPickTrack,
  ...player
}: PlayerPanelProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const { tracks } = player.playback;
  const { trackOrder, result } = blindTest;

  const endComparison = (): void => {
    player.dispatch({ type: 'load', recordings: [tracks[0].recording] });
  };

  return (
    <View style={styles.panel}>
      {result && (
        <BlindTestNotice
          result={result}
          recording={tracks[result.trackIndex].recording}
        />
      )}
      {trackOrder ? (
        <BlindTestCard
          {...player}
          trackOrder={trackOrder}
          onChoose={blindTest.chooseTrack}
        />
      ) : (
        <PlayerCard {...player} onPickTrack={onPickTrack} />
      )}
      {tracks.length === 1 ? (
        <ListGroup>
          <ListRow
            title="Compare with another"
            icon={ArrowLeftRight}
            hasChevron
            onPress={() => onPickTrack(1)}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <SwitchRow
            title="Blind test"
            icon={EyeOff}
            value={trackOrder !== null}
            onChange={trackOrder ? blindTest.cancelTest : blindTest.startTest}
          />
          <ListRow title="Stop comparing" icon={X} onPress={endComparison} />
        </ListGroup>
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({ panel: { gap: spacing.md } });
