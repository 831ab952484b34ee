import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@components/ListRow';
import type { ToggleProps } from '@components/option';
import { SwitchIndicator } from '@components/SwitchIndicator';

type SwitchRowProps = ToggleProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'>;

export const SwitchRow = ({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement => (
  <ListRow
    role="switch"
    isTitleBold={false}
    isChecked={value}
    value={<SwitchIndicator isOn={value} />}
    onPress={() => onChange(!value)}
    {...rowProps}
  />
);
