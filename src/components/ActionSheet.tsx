import type { ReactElement } from 'react';

import { BottomSheet, type SheetProps } from '@components/BottomSheet';
import type { ButtonAction } from '@components/Button';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';

export type MenuAction = ButtonAction & { isDestructive?: boolean };

type ActionSheetProps = SheetProps & { actions: readonly MenuAction[] };

/** A menu. Choosing calls `onClose`, then the action's `onPress`. */
export const ActionSheet = ({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement => (
  <BottomSheet {...sheetProps}>
    <ListGroup>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={isDestructive ? 'danger' : undefined}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </ListGroup>
  </BottomSheet>
);
