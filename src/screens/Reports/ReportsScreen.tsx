import type { ReactElement } from 'react';

import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { RootScreenProps } from '@/types/navigation';
import { hasErrorCode } from '@api/errors';
import { PagedList } from '@components/community/PagedList';
import { usePagedQuery } from '@components/community/usePagedQuery';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { useRuntime } from '@hooks/useRuntime';
import { QUERY_KEYS } from '@services/community/queryClient';

import { ReportCard } from './ReportCard';

export const ReportsScreen = ({
  navigation,
}: RootScreenProps<'Reports'>): ReactElement => {
  const { api } = useRuntime();
  const query = usePagedQuery(QUERY_KEYS.reports, cursor =>
    api.listReports({ cursor }),
  );
  const backAction = { label: 'Back to Community', onPress: navigation.goBack };

  if (
    hasErrorCode(query.error, 'forbidden') ||
    hasErrorCode(query.error, 'unauthorized')
  ) {
    return (
      <Screen title="Reports" onBack={navigation.goBack}>
        <EmptyState
          icon={Lock}
          title="For moderators only"
          message="You’re no longer signed in as a moderator."
          action={backAction}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Reports" body="list" onBack={navigation.goBack}>
      <PagedList
        query={query}
        data={query.pages.flatMap(page => page.reports)}
        keyExtractor={report => report.post.id}
        renderItem={({ item }) => <ReportCard report={item} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title="Nothing to review"
            message="Posts that players report appear here."
            action={backAction}
          />
        }
      />
    </Screen>
  );
};
