import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CANVAS_SIZE, createLogoSvg, type LogoOptions } from './logo';
import { synthesizeStreakSound } from './streakSound';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Katori/Images.xcassets';

const ROUND_LOGO = { viewSize: 76, background: 'circle' } as const;
const SQUARE_LOGO = { viewSize: 76, background: 'square' } as const;
const ADAPTIVE_LAYER = { viewSize: CANVAS_SIZE, background: 'none' } as const;
const STATUS_BAR_ICON = { viewSize: 58, background: 'none' } as const;

const LOGO_FILES: Record<string, LogoOptions> = {
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`]: { ...ROUND_LOGO, pixelSize: 192 },
  [`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: {
    ...ADAPTIVE_LAYER,
    pixelSize: 432,
  },
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`]: {
    ...STATUS_BAR_ICON,
    pixelSize: 96,
  },
  [`${ANDROID_RESOURCES}/drawable-xxxhdpi/splash_logo.png`]: { ...ROUND_LOGO, pixelSize: 640 },
  [`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`]: { ...SQUARE_LOGO, pixelSize: 1024 },
  [`${IOS_CATALOG}/SplashLogo.imageset/SplashLogo@2x.png`]: { ...ROUND_LOGO, pixelSize: 320 },
  [`${IOS_CATALOG}/SplashLogo.imageset/SplashLogo@3x.png`]: { ...ROUND_LOGO, pixelSize: 480 },
};

function renderLogo(options: LogoOptions): Promise<Buffer> {
  const image = sharp(Buffer.from(createLogoSvg(options)));
  // The App Store rejects an icon that has an alpha channel.
  return (options.background === 'square' ? image.removeAlpha() : image).png().toBuffer();
}

async function writeAsset(relativePath: string, contents: Uint8Array): Promise<void> {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
  console.log(`Wrote app/${relativePath}`);
}

for (const [relativePath, options] of Object.entries(LOGO_FILES)) {
  await writeAsset(relativePath, await renderLogo(options));
}
await writeAsset('assets/sounds/raw/streak.wav', synthesizeStreakSound());
