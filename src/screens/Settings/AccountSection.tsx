import type { ReactElement } from 'react';

import { DeleteAccountRow } from '@components/account/DeleteAccountRow';
import { SignOutRow } from '@components/account/SignOutRow';
import { ListGroup } from '@components/ListGroup';
import { SectionHeader } from '@components/SectionHeader';
import { useAppSelector } from '@hooks/useAppSelector';

export const AccountSection = (): ReactElement | null => {
  const { owner, profile } = useAppSelector(state => state.account);

  if (!owner) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        <SignOutRow />
        {profile && <DeleteAccountRow />}
      </ListGroup>
    </>
  );
};
