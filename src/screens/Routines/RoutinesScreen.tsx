import type { ReactElement } from 'react';

import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';

import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { ListGroup } from '@components/ListGroup';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import { useRoutineUsages } from '@hooks/useRoutineUsages';

import { RoutineRow } from './RoutineRow';
import { RoutineTemplates } from './RoutineTemplates';

export const RoutinesScreen = ({
  navigation,
}: RootScreenProps<'Routines'>): ReactElement => {
  const usagesQuery = useRoutineUsages();

  return (
    <Screen
      title="Break-in routines"
      onBack={navigation.goBack}
      footer={
        <Button
          icon={Plus}
          label="New routine"
          onPress={() => navigation.navigate('RoutineEditor')}
        />
      }
    >
      <QueryContent query={usagesQuery}>
        {usages => (
          <>
            {usages.length === 0 ? (
              <EmptyState
                size="compact"
                icon={ListChecks}
                title="No routines yet"
                message="A routine eases a new reed in, a few minutes a day."
              />
            ) : (
              <ListGroup>
                {usages.map(usage => (
                  <RoutineRow key={usage.routine.id} {...usage} />
                ))}
              </ListGroup>
            )}
            <RoutineTemplates
              existingNames={usages.map(usage => usage.routine.name)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
