import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';

import { EmptyState } from '@components/EmptyState';
import { IconButton } from '@components/IconButton';
import type { Option } from '@components/option';
import { QueryContent } from '@components/QueryContent';
import { Screen } from '@components/Screen';
import { SegmentedControl } from '@components/SegmentedControl';
import {
  fetchJournalStatus,
  type JournalStatus,
} from '@database/journalQueries';

import { Overview } from './Overview';
import { SessionList } from './SessionList';
import { useJournalQuery } from './useJournalQuery';

type JournalView = 'overview' | 'sessions';

const VIEW_OPTIONS: Option<JournalView>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'sessions', label: 'Sessions' },
];

export const JournalScreen = (): ReactElement => {
  const navigation = useNavigation();
  const query = useJournalQuery(fetchJournalStatus);
  const [view, setView] = useState<JournalView>('overview');
  const hasSessions = query.status === 'ready' && query.data.hasSessions;

  const addSessionAction = {
    label: 'Add a session',
    icon: Plus,
    onPress: () => navigation.navigate('SessionEditor'),
  };
  const addReedAction = {
    label: 'Add a reed',
    icon: Plus,
    onPress: () => navigation.navigate('ReedEditor'),
  };

  const renderContent = ({ hasReeds }: JournalStatus): ReactElement =>
    hasSessions ? (
      <>
        <SegmentedControl
          label="Journal view"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        {view === 'overview' ? <Overview /> : <SessionList />}
      </>
    ) : (
      <EmptyState
        icon={CalendarDays}
        title="No sessions yet"
        message={`${hasReeds ? 'Play a reed' : 'Add a reed and play it'}, and you’ll see your practice week by week, and which reeds are worth buying again.`}
        action={hasReeds ? addSessionAction : addReedAction}
      />
    );

  return (
    <Screen
      variant="tab"
      title="Journal"
      body={hasSessions ? 'list' : 'scroll'}
      actions={hasSessions && <IconButton {...addSessionAction} />}
    >
      <QueryContent query={query} errorTitle="Your journal didn’t load">
        {renderContent}
      </QueryContent>
    </Screen>
  );
};
