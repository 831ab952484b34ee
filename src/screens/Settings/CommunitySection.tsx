import { useState, type ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import UserRound from 'lucide-react-native/icons/user-round';

import { DisplayNameSheet } from '@components/community/DisplayNameSheet';
import { OFFLINE_MESSAGE } from '@components/community/messages';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { SectionHeader } from '@components/SectionHeader';
import { useAppSelector } from '@hooks/useAppSelector';
import { useIsOffline } from '@hooks/useIsOffline';
import { useToast } from '@hooks/useToast';
import { selectProfile } from '@store/accountSlice';

export const CommunitySection = (): ReactElement | null => {
  const navigation = useNavigation();
  const showToast = useToast();
  const profile = useAppSelector(selectProfile);
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!profile) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Community" />
      <ListGroup>
        <ListRow
          icon={UserRound}
          title="Display name"
          value={profile.displayName || 'Not set'}
          hasChevron
          onPress={() =>
            isOffline ? showToast(OFFLINE_MESSAGE) : setIsSheetVisible(true)
          }
        />
        <ListRow
          icon={Ban}
          title="Blocked authors"
          hasChevron
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
      </ListGroup>
      <DisplayNameSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
