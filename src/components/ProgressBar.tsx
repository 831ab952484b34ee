import type { ReactElement } from 'react';
import { View } from 'react-native';

import clamp from 'lodash/clamp';

import {
  ProgressTrack,
  type ProgressTrackProps,
} from '@components/ProgressTrack';

type ProgressBarProps = ProgressTrackProps & {
  /** The bar's name for screen readers. */
  label: string;
};

export const ProgressBar = ({
  label,
  ...trackProps
}: ProgressBarProps): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(clamp(trackProps.progress, 0, 1) * 100)}
  >
    <ProgressTrack {...trackProps} />
  </View>
);
