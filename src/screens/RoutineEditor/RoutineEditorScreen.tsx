import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { QueryScreen } from '@components/QueryScreen';
import { useRoutineUsages } from '@hooks/useRoutineUsages';

import { RoutineForm } from './RoutineForm';

export const RoutineEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'RoutineEditor'>): ReactElement => {
  const routineId = route.params?.routineId;
  const title = routineId ? 'Edit routine' : 'New routine';
  const usagesQuery = useRoutineUsages();

  return (
    <QueryScreen query={usagesQuery} title={title} onBack={navigation.goBack}>
      {usages => (
        <RoutineForm
          title={title}
          usage={usages.find(usage => usage.routine.id === routineId)}
          onClose={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
};
