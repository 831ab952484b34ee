import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/theme/theme';
import type { ChoiceProps, OptionValue } from '@components/option';
import { PressableOpacity } from '@components/PressableOpacity';
import { Typography } from '@components/Typography';
import { useThemedStyles } from '@hooks/useTheme';

const TRACK_PADDING = 3;
const MAX_FONT_SCALE = 1.4;

type SegmentedControlProps<T extends OptionValue> = ChoiceProps<T> & {
  /** The group's name for screen readers. */
  label: string;
  /** `compact` is as wide as its labels, to fit a row's `trailing`. */
  size?: 'full' | 'compact';
};

export const SegmentedControl = <T extends OptionValue>({
  label,
  options,
  value,
  onChange,
  size = 'full',
}: SegmentedControlProps<T>): ReactElement => {
  const styles = useThemedStyles(createStyles);
  // Equal widths would truncate the longest of four labels on a small phone.
  const fullStyle = options.length > 3 ? styles.proportional : styles.equal;

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableOpacity
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={size === 'full' && fullStyle}
          >
            <View
              style={[
                styles.segment,
                styles[size],
                isSelected && styles.selected,
              ]}
            >
              <Typography
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </Typography>
            </View>
          </PressableOpacity>
        );
      })}
    </View>
  );
};

const createStyles = ({
  colors,
  fonts,
  radius,
  shadows,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
    track: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      left: 0,
      right: 0,
      borderRadius: radius.field,
      backgroundColor: colors.surfaceMuted,
    },
    equal: { flex: 1 },
    proportional: { flexGrow: 1, flexShrink: 1 },
    segment: {
      justifyContent: 'center',
      minHeight: sizes.compactControl - 2 * TRACK_PADDING,
      borderRadius: radius.field - TRACK_PADDING,
    },
    full: { paddingHorizontal: spacing.xs },
    compact: { paddingHorizontal: 10 },
    selected: {
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.raised,
    },
    selectedLabel: { fontFamily: fonts.semiBold },
  });
