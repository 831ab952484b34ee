import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

type Icon = {
  sourcePath: string;
  /** Edge length in dp on Android, and in points on iOS. */
  size: number;
  /** Edge length of the centred drawing, in the same unit. */
  drawingSize: number;
  backgroundColor?: string;
};

const COLOR_SOURCE = 'assets/icons/reeds.svg';
const MONOCHROME_SOURCE = 'assets/icons/reeds-monochrome.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Reedwell/Images.xcassets';

/** Equals `ic_launcher_background` in the Android resources. */
const BACKGROUND_COLOR = '#1D1A16';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_ICONS: (Icon & { resourceType: string; name: string })[] = [
  {
    resourceType: 'mipmap',
    name: 'ic_launcher',
    sourcePath: COLOR_SOURCE,
    size: 48,
    drawingSize: 40,
    backgroundColor: BACKGROUND_COLOR,
  },
  // A launcher may crop an adaptive layer to a circle of 66 dp.
  {
    resourceType: 'mipmap',
    name: 'ic_launcher_foreground',
    sourcePath: COLOR_SOURCE,
    size: 108,
    drawingSize: 56,
  },
  {
    resourceType: 'mipmap',
    name: 'ic_launcher_monochrome',
    sourcePath: MONOCHROME_SOURCE,
    size: 108,
    drawingSize: 56,
  },
  {
    resourceType: 'drawable',
    name: 'ic_notification',
    sourcePath: MONOCHROME_SOURCE,
    size: 24,
    drawingSize: 24,
  },
  // The launch screen crops its logo to a circle of 192 dp.
  {
    resourceType: 'drawable',
    name: 'launch_logo',
    sourcePath: COLOR_SOURCE,
    size: 288,
    drawingSize: 160,
  },
];

const IOS_APP_ICON: Icon = {
  sourcePath: COLOR_SOURCE,
  size: 1024,
  drawingSize: 860,
  backgroundColor: BACKGROUND_COLOR,
};

const IOS_LAUNCH_LOGO: Icon = {
  sourcePath: COLOR_SOURCE,
  size: 160,
  drawingSize: 160,
};

const renderIcon = async (
  { sourcePath, size, drawingSize, backgroundColor }: Icon,
  scale: number,
  outputPath: string,
): Promise<void> => {
  const margin = ((size - drawingSize) * scale) / 2;
  const image = sharp(sourcePath)
    .resize(drawingSize * scale)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: backgroundColor ?? 'transparent',
    });
  if (backgroundColor) {
    // Also removes the alpha channel, which the App Store refuses.
    image.flatten({ background: backgroundColor });
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
};

const renderIcons = async (): Promise<void> => {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const icon of ANDROID_ICONS) {
      const directory = `${ANDROID_DIRECTORY}/${icon.resourceType}-${density}`;
      await renderIcon(icon, scale, `${directory}/${icon.name}.png`);
    }
  }

  await renderIcon(
    IOS_APP_ICON,
    1,
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  );
  for (const scale of [2, 3]) {
    await renderIcon(
      IOS_LAUNCH_LOGO,
      scale,
      `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
};

renderIcons();
