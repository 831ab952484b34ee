import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch } from 'react-redux';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { SectionHeader } from '@components/SectionHeader';
import { SwitchRow } from '@components/SwitchRow';
import { useAppSelector } from '@hooks/useAppSelector';
import { preferencesChanged } from '@store/preferencesSlice';

export const DataSection = (): ReactElement => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const preferences = useAppSelector(state => state.preferences);

  return (
    <>
      <SectionHeader title="Your data" />
      <ListGroup>
        <ListRow
          icon={ArrowDownUp}
          title="Export and import"
          hasChevron
          onPress={() => navigation.navigate('ExportImport')}
        />
        {/* Shown before sign-in too, because uploads start as soon as it ends. */}
        <SwitchRow
          icon={Wifi}
          title="Back up audio on Wi-Fi only"
          value={preferences.isUploadWifiOnly}
          onChange={isUploadWifiOnly =>
            dispatch(preferencesChanged({ isUploadWifiOnly }))
          }
        />
      </ListGroup>
    </>
  );
};
