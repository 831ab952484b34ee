import type { ReactElement } from 'react';

import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';

const TEXT_BY_CAUSE = {
  database: {
    title: 'Your journal didn’t open',
    message:
      'Nothing has been erased. Check that your phone has free storage and the latest Reedwell, then try again.',
  },
  render: {
    title: 'Something went wrong',
    message:
      'Everything you saved is still here, and a running session is still being timed.',
  },
};

type RecoveryScreenProps = {
  cause: keyof typeof TEXT_BY_CAUSE;
  onRetry: () => void;
};

export const RecoveryScreen = ({
  cause,
  onRetry,
}: RecoveryScreenProps): ReactElement => (
  <Screen footer={<Button label="Try again" onPress={onRetry} />}>
    <EmptyState icon={LifeBuoy} {...TEXT_BY_CAUSE[cause]} />
  </Screen>
);
