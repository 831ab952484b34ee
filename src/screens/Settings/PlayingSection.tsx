import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Music from 'lucide-react-native/icons/music';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { SectionHeader } from '@components/SectionHeader';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRoutines } from '@hooks/useRoutines';
import { formatRating } from '@utils/formatNumber';

export const PlayingSection = (): ReactElement => {
  const navigation = useNavigation();
  const minRating = useAppSelector(state => state.settings.retireMinRating);
  const routinesQuery = useRoutines();
  const routineCount =
    routinesQuery.status === 'ready' ? routinesQuery.data.length : 0;

  return (
    <>
      <SectionHeader title="Playing" />
      <ListGroup>
        <ListRow
          icon={Music}
          title="Instruments & mouthpieces"
          hasChevron
          onPress={() => navigation.navigate('Setup')}
        />
        <ListRow
          icon={ListChecks}
          title="Break-in routines"
          value={routineCount > 0 ? routineCount : undefined}
          hasChevron
          onPress={() => navigation.navigate('Routines')}
        />
        <ListRow
          icon={Archive}
          title="Retire rules"
          value={`Below ${formatRating(minRating)}`}
          hasChevron
          onPress={() => navigation.navigate('RetireRules')}
        />
        <ListRow
          icon={Bell}
          title="Alerts"
          hasChevron
          onPress={() => navigation.navigate('Alerts')}
        />
      </ListGroup>
    </>
  );
};
