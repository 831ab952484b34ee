import type { ReactElement } from 'react';

import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import type { Option } from '@components/option';
import { SectionHeader } from '@components/SectionHeader';
import { SegmentedControl } from '@components/SegmentedControl';
import { updateSettings } from '@database/settings';
import type { Settings } from '@domain/records';
import { useAction } from '@hooks/useAction';
import { useAppSelector } from '@hooks/useAppSelector';
import { useRuntime } from '@hooks/useRuntime';

import { AccentPicker } from './AccentPicker';

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

const TIMER_STYLE_OPTIONS: Option<Settings['timerStyle']>[] = [
  { value: 'bar', label: 'Bar' },
  { value: 'circle', label: 'Circle' },
];

export const AppearanceSection = (): ReactElement => {
  const { database } = useRuntime();
  const settings = useAppSelector(state => state.settings);
  const saveSettings = useAction((changes: Partial<Settings>) =>
    updateSettings(database, changes),
  );

  return (
    <>
      <SectionHeader title="Appearance" />
      <ListGroup>
        <ListRow
          icon={SunMoon}
          title="Theme"
          trailing={
            <SegmentedControl
              label="Theme"
              size="compact"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={theme => saveSettings.run({ theme })}
            />
          }
        />
        <ListRow
          icon={Palette}
          title="Accent"
          trailing={
            <AccentPicker
              value={settings.accent}
              onChange={accent => saveSettings.run({ accent })}
            />
          }
        />
        <ListRow
          icon={Timer}
          title="Timer style"
          trailing={
            <SegmentedControl
              label="Timer style"
              size="compact"
              options={TIMER_STYLE_OPTIONS}
              value={settings.timerStyle}
              onChange={timerStyle => saveSettings.run({ timerStyle })}
            />
          }
        />
      </ListGroup>
    </>
  );
};
