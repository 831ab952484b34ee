import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import compact from 'lodash/compact';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import type { Theme } from '@/theme/theme';
import { ActionSheet } from '@components/ActionSheet';
import { IconButton } from '@components/IconButton';
import { ListRow } from '@components/ListRow';
import { Typography } from '@components/Typography';
import type { RoutineStep } from '@domain/records';
import { useThemedStyles } from '@hooks/useTheme';

type StepRowProps = {
  step: RoutineStep;
  index: number;
  stepCount: number;
  onEdit: () => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
};

export const StepRow = ({
  step,
  index,
  stepCount,
  onEdit,
  onMove,
  onRemove,
}: StepRowProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const stepNumber = index + 1;

  const actions = compact([
    { label: 'Edit', icon: Pencil, onPress: onEdit },
    stepNumber > 1 && {
      label: 'Move up',
      icon: ArrowUp,
      onPress: () => onMove(index - 1),
    },
    stepNumber < stepCount && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => onMove(index + 1),
    },
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: onRemove },
  ]);

  return (
    <>
      <ListRow
        leading={
          <View style={styles.stepNumber}>
            <Typography variant="value" color="accent">
              {stepNumber}
            </Typography>
          </View>
        }
        title={`Day ${step.day} · ${step.minutes} min`}
        isTitleBold
        subtitle={step.instruction}
        subtitleLineCount={2}
        onPress={onEdit}
        trailing={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={`Options for step ${stepNumber}`}
            onPress={() => setIsMenuVisible(true)}
          />
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={`Step ${stepNumber}`}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
};

const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    stepNumber: {
      minWidth: sizes.compactControl,
      minHeight: sizes.compactControl,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accentSoft,
    },
  });
