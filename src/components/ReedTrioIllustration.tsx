import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Svg } from 'react-native-svg';

import { ReedShape } from '@components/ReedShape';

type ReedTrioIllustrationProps = { height: number };

/** The brand picture: two single reeds and a double reed, fanned out. */
export const ReedTrioIllustration = ({
  height,
}: ReedTrioIllustrationProps): ReactElement => (
  <View aria-hidden>
    <Svg width={height * 1.2} height={height} viewBox="0 0 120 100">
      <ReedShape transform="translate(0 15) rotate(-11) scale(0.88)" />
      <ReedShape transform="translate(48 0)" />
      <ReedShape
        isDoubleReed
        transform="translate(99.5 11) rotate(11) scale(0.88)"
      />
    </Svg>
  </View>
);
