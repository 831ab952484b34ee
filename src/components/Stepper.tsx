import type { ReactElement } from 'react';
import { StyleSheet, View, AccessibilityInfo } from 'react-native';

import clamp from 'lodash/clamp';
import round from 'lodash/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '@components/IconButton';
import { Typography } from '@components/Typography';

/** Decimal places kept, so that fractional steps gather no float error. */
const VALUE_PRECISION = 6;

type StepperProps = {
  /** Names the buttons for screen readers: "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export const Stepper = ({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement => {
  const changeValue = (delta: number): void => {
    const nextValue = clamp(round(value + delta, VALUE_PRECISION), min, max);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        size={36}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Typography variant="value" align="center" style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        size={36}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  value: { minWidth: 44, flexShrink: 1 },
});
