import type { ReactElement } from 'react';

import { PressableOpacity } from '@components/PressableOpacity';
import { SwitchIndicator } from '@components/SwitchIndicator';

export type ToggleProps = {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

type SwitchProps = ToggleProps & {
  /** The switch's name for screen readers. */
  label: string;
};

export const Switch = ({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchProps): ReactElement => (
  <PressableOpacity
    role="switch"
    aria-label={label}
    aria-checked={value}
    disabled={isDisabled}
    onPress={() => onChange(!value)}
  >
    <SwitchIndicator isOn={value} />
  </PressableOpacity>
);
