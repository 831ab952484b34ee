import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';

import { ActionSheet } from '@components/ActionSheet';
import { IconButton } from '@components/IconButton';
import type { ReedRecord } from '@domain/records';

import { useHistoryActions } from './useHistoryActions';

type ReedHeaderActionsProps = { reed: ReedRecord };

export const ReedHeaderActions = ({
  reed,
}: ReedHeaderActionsProps): ReactElement => {
  const navigation = useNavigation();
  const historyActions = useHistoryActions(reed.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit reed"
        onPress={() => navigation.navigate('ReedEditor', { reedId: reed.id })}
      />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={reed.label}
        actions={[
          {
            label: 'Add another like this',
            icon: CopyPlus,
            onPress: () =>
              navigation.navigate('ReedEditor', { templateReedId: reed.id }),
          },
          ...historyActions,
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};
