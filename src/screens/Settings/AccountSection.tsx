import type { ReactElement } from 'react';

import Wifi from 'lucide-react-native/icons/wifi';
import { useDispatch } from 'react-redux';

import { DeleteAccountRow } from '@components/account/DeleteAccountRow';
import { SignOutRow } from '@components/account/SignOutRow';
import { ListGroup } from '@components/ListGroup';
import { SectionHeader } from '@components/SectionHeader';
import { SwitchRow } from '@components/SwitchRow';
import { useAppSelector } from '@hooks/useAppSelector';
import { preferencesChanged } from '@store/preferencesSlice';

export const AccountSection = (): ReactElement | null => {
  const dispatch = useDispatch();
  const { owner, profile } = useAppSelector(state => state.account);
  const preferences = useAppSelector(state => state.preferences);

  if (!owner) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        <SwitchRow
          icon={Wifi}
          title="Back up audio on Wi-Fi only"
          value={preferences.isUploadWifiOnly}
          onChange={isUploadWifiOnly =>
            dispatch(preferencesChanged({ isUploadWifiOnly }))
          }
        />
        <SignOutRow />
        {profile && <DeleteAccountRow />}
      </ListGroup>
    </>
  );
};
