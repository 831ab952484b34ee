import { createContext } from 'react';
import type { AccessibilityProps } from 'react-native';

export type RowActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

/**
 * A `SwipeableRow`'s actions, as props for the element inside it that takes
 * screen reader focus. `ListRow` and `Card` apply them.
 */
export const RowActionsContext = createContext<RowActionProps | null>(null);
