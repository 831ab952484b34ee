import type { ReactElement } from 'react';

import Timer from 'lucide-react-native/icons/timer';

import type { RootScreenProps } from '@/types/navigation';
import { NoRecordings } from '@components/audio/NoRecordings';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import { useRecord } from '@hooks/useRecord';
import { useRecordings } from '@hooks/useRecordings';
import { useStartSession } from '@hooks/useStartSession';
import { joinDetails } from '@utils/joinDetails';

import { RecordingList } from './RecordingList';

export const RecordingsScreen = ({
  navigation,
  route: {
    params: { reedId, sessionId },
  },
}: RootScreenProps<'Recordings'>): ReactElement => {
  const query = useRecordings({ reedId, sessionId });
  const reedQuery = useRecord('reeds', reedId);
  const reed = reedQuery.status === 'ready' ? reedQuery.data : null;
  const startSession = useStartSession();

  const startAction = {
    label: 'Start Session',
    icon: Timer,
    onPress: () => startSession(reedId),
  };
  const canStartSession = !sessionId && reed?.retiredOn === null;

  return (
    <Screen title="Recordings" body="list" onBack={navigation.goBack}>
      <QueryContent query={query}>
        {recordings =>
          recordings.length === 0 ? (
            <NoRecordings action={canStartSession ? startAction : undefined} />
          ) : (
            <RecordingList
              recordings={recordings}
              reedLabel={reed?.label ?? ''}
              title={joinDetails(reed?.label, sessionId && 'This session')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
