import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import upperFirst from 'lodash/upperFirst';
import Check from 'lucide-react-native/icons/check';

import { ACCENT_COLORS, ACCENT_NAMES, type AccentName } from '@/theme/colors';
import { Icon } from '@components/Icon';
import { PressableOpacity } from '@components/PressableOpacity';
import { useTheme } from '@hooks/useTheme';

const SWATCH_SIZE = 30;

type AccentPickerProps = {
  value: AccentName;
  onChange: (accent: AccentName) => void;
};

export const AccentPicker = ({
  value,
  onChange,
}: AccentPickerProps): ReactElement => {
  const { mode } = useTheme();

  return (
    <View role="radiogroup" aria-label="Accent" style={styles.row}>
      {ACCENT_NAMES.map(name => (
        <PressableOpacity
          key={name}
          role="radio"
          aria-label={upperFirst(name)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: ACCENT_COLORS[name][mode].accent },
            ]}
          >
            {name === value && <Icon icon={Check} color="onAccent" size={16} />}
          </View>
        </PressableOpacity>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The margins take back the padding of the outer touch targets.
  row: { flexDirection: 'row', marginLeft: -20, marginRight: -9 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SWATCH_SIZE / 2,
  },
});
