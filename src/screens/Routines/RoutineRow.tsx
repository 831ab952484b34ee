import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';

import { IconCircle } from '@components/IconCircle';
import { ListRow } from '@components/ListRow';
import { SwipeableRow } from '@components/SwipeableRow';
import type { RoutineUsage } from '@database/routines';
import { formatRoutineLength } from '@domain/routine';
import { useDeleteRoutine } from '@hooks/useDeleteRoutine';
import { formatCount } from '@utils/formatNumber';
import { joinDetails } from '@utils/joinDetails';
import { preventLineBreaks } from '@utils/preventLineBreaks';

export const RoutineRow = ({
  routine,
  reedCount,
}: RoutineUsage): ReactElement => {
  const navigation = useNavigation();
  const deleteRoutine = useDeleteRoutine();

  return (
    <SwipeableRow
      itemId={routine.id}
      actions={[
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => deleteRoutine({ routine, reedCount }),
        },
      ]}
    >
      <ListRow
        leading={<IconCircle icon={ListChecks} variant="soft" />}
        title={routine.name}
        subtitle={joinDetails(
          formatRoutineLength(routine.steps),
          reedCount > 0 && preventLineBreaks(formatCount(reedCount, 'reed')),
        )}
        hasChevron
        onPress={() =>
          navigation.navigate('RoutineEditor', { routineId: routine.id })
        }
      />
    </SwipeableRow>
  );
};
