import type { ComponentProps, ReactElement } from 'react';

import Mic from 'lucide-react-native/icons/mic';

import { EmptyState } from '@components/EmptyState';

type NoRecordingsProps = Pick<
  ComponentProps<typeof EmptyState>,
  'size' | 'action'
>;

export const NoRecordings = (props: NoRecordingsProps): ReactElement => (
  <EmptyState
    icon={Mic}
    title="No recordings yet"
    message="Turn on Record audio during a session to hear how this reed sounds."
    {...props}
  />
);
