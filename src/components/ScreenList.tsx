import { useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';

import type { Theme } from '@/theme/theme';
import {
  BottomPaddingContext,
  ScreenListContext,
} from '@components/screenContexts';
import { useTheme, useThemedStyles } from '@hooks/useTheme';

type ScreenListProps<T> = Omit<FlashListProps<T>, 'contentContainerStyle'> & {
  ref?: Ref<FlashListRef<T>>;
};

/** The virtualised list of a `Screen` or a `BottomSheet` with `body="list"`. */
export const ScreenList = <T,>(listProps: ScreenListProps<T>): ReactElement => {
  const { spacing } = useTheme();
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useContext(BottomPaddingContext);

  return (
    <ScreenListContext value>
      <View style={styles.list}>
        <FlashList
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // The default keeps an item inserted at the top out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: spacing.screen,
            paddingBottom,
          }}
          {...listProps}
        />
      </View>
    </ScreenListContext>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Spans the screen margin, so that the scroll indicator is at the edge.
    list: { flex: 1, marginHorizontal: -spacing.screen },
  });
