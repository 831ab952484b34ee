import type { ReactElement } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { EmptyState } from '@components/EmptyState';
import { useAnnounce } from '@hooks/useAnnounce';

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry: () => void;
};

export const ErrorState = ({
  title = 'That didn’t load',
  message = 'Something went wrong while loading.',
  onRetry,
}: ErrorStateProps): ReactElement => {
  useAnnounce(title);

  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
};
