import { createContext } from 'react';
import type { PressableProps } from 'react-native';

export type RowActionProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'disabled'
>;

/**
 * A `SwipeableRow`'s actions, as props for the element inside it that takes
 * screen reader focus. `ListRow` and `Card` apply them.
 */
export const RowActionsContext = createContext<RowActionProps | null>(null);
