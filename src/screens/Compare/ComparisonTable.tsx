import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';

import { ActionSheet, type MenuAction } from '@components/ActionSheet';
import { selectBestRated, type ComparedReed } from '@domain/comparison';

import { ReedColumns } from './ReedColumns';
import { ReedRows } from './ReedRows';
import { selectTableLayout } from './tableLayout';

type ComparisonTableProps = {
  reeds: ComparedReed[];
  onRemoveReed: (reedId: string) => void;
};

export const ComparisonTable = ({
  reeds,
  onRemoveReed,
}: ComparisonTableProps): ReactElement => {
  const navigation = useNavigation();
  const dimensions = useWindowDimensions();
  const [menuReed, setMenuReed] = useState<ComparedReed | null>(null);
  const labels = reeds.map(reed => reed.label);
  const Layout =
    selectTableLayout(labels, dimensions) === 'columns'
      ? ReedColumns
      : ReedRows;

  const getMenuActions = (reedId: string): MenuAction[] => [
    {
      label: 'Open reed',
      icon: ArrowUpRight,
      onPress: () => navigation.navigate('ReedDetail', { reedId }),
    },
    {
      label: 'Remove from comparison',
      icon: CircleMinus,
      onPress: () => onRemoveReed(reedId),
    },
  ];

  return (
    <>
      <Layout
        reeds={reeds}
        bestReeds={selectBestRated(reeds)}
        onPressReed={setMenuReed}
      />
      <ActionSheet
        isVisible={menuReed !== null}
        title={menuReed?.label ?? ''}
        actions={menuReed ? getMenuActions(menuReed.id) : []}
        onClose={() => setMenuReed(null)}
      />
    </>
  );
};
