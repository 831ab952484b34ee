import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** The space, in dp, kept under the focused input for errors and chips. */
const INPUT_CLEARANCE = 60;

type KeyboardScrollViewProps = {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Scrolls its focused input back into view after the keyboard shrinks it. */
export const KeyboardScrollView = ({
  contentStyle,
  children,
}: KeyboardScrollViewProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    const revealFocusedInput = (): void => {
      if (
        !Keyboard.isVisible() ||
        !contentRef.current ||
        viewportHeight === 0
      ) {
        return;
      }
      // The callback does not run for an input outside `contentRef`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = top + height + INPUT_CLEARANCE - viewportHeight;
          if (minOffset > scrollOffset.current) {
            scrollViewRef.current?.scrollTo({ y: minOffset });
          }
        },
      );
    };
    // iOS resizes the viewport before this event, and Android after it.
    revealFocusedInput();
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
