import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_SIZE } from '../core/logo';
import { palette } from '../core/palette';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Preboard/Images.xcassets';
const BROWSER_PUBLIC = 'platform/browser/public';
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
// Launchers mask an adaptive icon to its central 66 of 108 dp.
const ADAPTIVE_ICON_SCALE = 0.58;

function buildLogoSvg(backgroundColor: string, cornerRadius: number): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">` +
    `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${cornerRadius}" fill="${backgroundColor}"/>` +
    `<path fill="${palette.onFill}" fill-rule="evenodd" d="${LOGO_PATH}"/></svg>\n`
  );
}

function buildVectorDrawable(sizeDp: number, scale: number): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${LOGO_SIZE}" android:viewportHeight="${LOGO_SIZE}">
    <group android:pivotX="${LOGO_SIZE / 2}" android:pivotY="${
    LOGO_SIZE / 2
  }" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${
          palette.onFill
        }" android:fillType="evenOdd" android:pathData="${LOGO_PATH}" />
    </group>
</vector>
`;
}

function rasterizeSvg(svg: string, sizePixels: number) {
  return sharp(Buffer.from(svg), { density: (72 * sizePixels) / LOGO_SIZE })
    .resize(sizePixels)
    .png();
}

async function writeOutput(
  filePath: string,
  content: string | Promise<Buffer>,
): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await content);
}

async function renderIcons(): Promise<void> {
  const roundedSvg = buildLogoSvg(palette.brand, LOGO_CORNER_RADIUS);
  const squareSvg = buildLogoSvg(palette.brand, 0);

  await writeOutput('assets/brand/logo.svg', roundedSvg);
  await writeOutput(`${BROWSER_PUBLIC}/favicon.svg`, roundedSvg);
  await writeOutput(
    `${BROWSER_PUBLIC}/apple-touch-icon.png`,
    rasterizeSvg(squareSvg, 180).toBuffer(),
  );
  for (const size of [192, 512]) {
    await writeOutput(
      `${BROWSER_PUBLIC}/icon-${size}.png`,
      rasterizeSvg(roundedSvg, size).toBuffer(),
    );
  }

  // The App Store rejects an icon with an alpha channel.
  await writeOutput(
    `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
    rasterizeSvg(squareSvg, 1024).removeAlpha().toBuffer(),
  );
  await writeOutput(
    `${IOS_IMAGES}/LaunchLogo.imageset/LaunchLogo.png`,
    rasterizeSvg(buildLogoSvg('none', 0), 384).toBuffer(),
  );

  await writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    buildVectorDrawable(108, ADAPTIVE_ICON_SCALE),
  );
  await writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    buildVectorDrawable(24, 1),
  );
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    await writeOutput(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      rasterizeSvg(roundedSvg, size).toBuffer(),
    );
  }
}

void renderIcons();
