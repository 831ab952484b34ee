import { useColorScheme } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { ACCENT_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { Typography } from '@components/Typography';

it.each([
  ['system', 'dark', 'dark'],
  ['system', 'light', 'light'],
  ['light', 'dark', 'light'],
  ['dark', 'light', 'dark'],
] as const)(
  'resolves the %s preference on a %s system to %s',
  (preference, systemMode, expected) => {
    jest.mocked(useColorScheme).mockReturnValue(systemMode);

    render(
      <ThemeProvider preference={preference} accent="teal">
        <Typography color="accent">Up next</Typography>
      </ThemeProvider>,
    );

    expect(screen.getByText('Up next')).toHaveStyle({
      color: ACCENT_COLORS.teal[expected].accent,
    });
  },
);
