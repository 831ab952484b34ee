import type { ReactElement } from 'react';

import { ListGroup } from '@components/ListGroup';
import { SectionHeader } from '@components/SectionHeader';
import { useAppSelector } from '@hooks/useAppSelector';

import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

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
