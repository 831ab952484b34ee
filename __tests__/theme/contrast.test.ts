import { ACCENT_NAMES, type ColorName } from '@/theme/colors';
import { createTheme } from '@/theme/theme';

const BACKGROUNDS: ColorName[] = [
  'background',
  'surface',
  'surfaceMuted',
  'accentSoft',
];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...BACKGROUNDS, 'surfaceRaised', 'successSoft', 'dangerSoft']],
  ['textSecondary', [...BACKGROUNDS, 'successSoft', 'dangerSoft']],
  ['accent', BACKGROUNDS],
  ['success', [...BACKGROUNDS, 'successSoft']],
  ['danger', [...BACKGROUNDS, 'dangerSoft']],
  ['onAccent', ['accent', 'danger']],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
const getLuminance = (color: string) => {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (first: string, second: string) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(['light', 'dark'] as const)('%s mode', mode => {
  it.each(ACCENT_NAMES)(
    'keeps text contrast at 4.5 with the %s accent',
    accent => {
      const { colors } = createTheme(mode, accent);

      const failingPairs = BACKGROUNDS_BY_TEXT_COLOR.flatMap(
        ([text, backgrounds]) =>
          backgrounds
            .filter(
              background =>
                getContrastRatio(colors[text], colors[background]) < 4.5,
            )
            .map(background => `${text} on ${background}`),
      );

      expect(failingPairs).toEqual([]);
    },
  );

  it('keeps the contrast of stars and chart series at 3', () => {
    const { chartSeries, colors } = createTheme(mode, 'cane');

    for (const color of [colors.highlight, ...chartSeries]) {
      expect(getContrastRatio(color, colors.surface)).toBeGreaterThanOrEqual(3);
    }
  });
});
