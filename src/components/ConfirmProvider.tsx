import {
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from '@hooks/useConfirm';

type ConfirmProviderProps = { children: ReactNode };

export const ConfirmProvider = ({
  children,
}: ConfirmProviderProps): ReactElement => {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolvePending = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    resolvePending.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolvePending.current = resolve;
    });
  }, []);

  const closeSheet = (isConfirmed: boolean): void => {
    setOptions(null);
    resolvePending.current?.(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      <BottomSheet
        isVisible={options !== null}
        title={options?.title ?? ''}
        message={options?.message}
        onClose={() => closeSheet(false)}
        footer={
          options && (
            <>
              <Button
                variant={options.isDestructive ? 'danger' : 'primary'}
                label={options.confirmLabel}
                onPress={() => closeSheet(true)}
              />
              <Button
                variant="secondary"
                label={options.cancelLabel ?? 'Cancel'}
                onPress={() => closeSheet(false)}
              />
            </>
          )
        }
      />
    </ConfirmContext>
  );
};
