import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Svg } from 'react-native-svg';

import { REED_SHAPE_SIZE, ReedShape } from '@components/ReedShape';
import type { InstrumentType } from '@domain/records';

const DOUBLE_REED_INSTRUMENTS: readonly InstrumentType[] = ['oboe', 'bassoon'];

type ReedIllustrationProps = {
  instrument: InstrumentType;
  /** In dp. The default suits a list row. */
  height?: number;
  /** From 0 (new) to 1 (worn out); darkens the cane. */
  usageRatio?: number;
};

export const ReedIllustration = ({
  instrument,
  height = 44,
  usageRatio,
}: ReedIllustrationProps): ReactElement => (
  <View aria-hidden>
    <Svg
      width={(height * REED_SHAPE_SIZE.width) / REED_SHAPE_SIZE.height}
      height={height}
      viewBox={`0 0 ${REED_SHAPE_SIZE.width} ${REED_SHAPE_SIZE.height}`}
    >
      <ReedShape
        isDoubleReed={DOUBLE_REED_INSTRUMENTS.includes(instrument)}
        usageRatio={usageRatio}
      />
    </Svg>
  </View>
);
