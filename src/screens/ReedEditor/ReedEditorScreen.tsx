import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/types/navigation';
import { QueryScreen } from '@components/QueryScreen';
import { DeletedReedState } from '@components/reed/DeletedReedState';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';

import { ReedForm } from './ReedForm';
import { useReedEditorData } from './useReedEditorData';

export const ReedEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'ReedEditor'>): ReactElement => {
  const { reedId, templateReedId } = route.params ?? {};
  const query = useReedEditorData(reedId ?? templateReedId);
  const headerProps: ScreenHeaderProps = {
    title: reedId ? 'Edit reed' : 'New reed',
    backIcon: 'close',
    onBack: navigation.goBack,
  };

  return (
    <QueryScreen query={query} {...headerProps}>
      {data =>
        reedId && !data.sourceReed ? (
          <Screen {...headerProps}>
            <DeletedReedState />
          </Screen>
        ) : (
          <ReedForm
            data={data}
            editedReed={reedId ? data.sourceReed : null}
            {...headerProps}
          />
        )
      }
    </QueryScreen>
  );
};
