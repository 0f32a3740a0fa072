// Draws the launcher icons and the splash screens from the brand mark.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { lightColors } from '../src/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON = 'ios/Roundmate/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const SPLASH_DIRECTORY = '.data/splash';

const { brand, brandBlush, onPrimary } = lightColors;

const CARD = 'y="6" width="16" height="20" rx="4.5"';
const BACK_CARD = `${CARD} x="3" transform="rotate(-12 11 16)"`;
const FRONT_CARD = `${CARD} x="13" transform="rotate(12 21 16)"`;

/** The mark spans `markScale` of the edge. A gap parts its cards, so that it works in one colour. */
function drawIcon(markScale: number, cornerRadius?: number): Buffer {
  const background = `<rect width="32" height="32" rx="${cornerRadius}" fill="${brand}"/>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="1024" height="1024">
    <mask id="gap">
      <rect width="32" height="32" fill="white"/>
      <rect ${FRONT_CARD} stroke="black" stroke-width="1.6"/>
    </mask>
    ${cornerRadius === undefined ? '' : background}
    <g transform="translate(16 16) scale(${markScale}) translate(-16 -16)">
      <g mask="url(#gap)"><rect ${BACK_CARD} fill="${brandBlush}"/></g>
      <rect ${FRONT_CARD} fill="${onPrimary}"/>
    </g>
  </svg>`);
}

async function writeAndroidIcons(): Promise<void> {
  // An adaptive icon's foreground measures 108 dp, of which a 66 dp circle is always visible.
  const icons = [
    { name: 'ic_launcher', edgeDp: 48, svg: drawIcon(0.68, 7) },
    { name: 'ic_launcher_round', edgeDp: 48, svg: drawIcon(0.66, 16) },
    { name: 'ic_launcher_foreground', edgeDp: 108, svg: drawIcon(0.46) },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { name, edgeDp, svg } of icons) {
      const file = path.join(ANDROID_RESOURCES, `mipmap-${density}`, `${name}.png`);
      await sharp(svg)
        .resize(edgeDp * scale)
        .toFile(file);
    }
  }
}

function writeSplashScreens(): void {
  const logoFile = path.join(SPLASH_DIRECTORY, 'logo.svg');
  mkdirSync(SPLASH_DIRECTORY, { recursive: true });
  writeFileSync(logoFile, drawIcon(1));
  execFileSync('react-native-bootsplash', [
    'generate',
    logoFile,
    '--platforms=android,ios',
    `--background=${brand}`,
    '--logo-width=120',
    `--assets-output=${SPLASH_DIRECTORY}`,
  ]);
}

async function writeIcons(): Promise<void> {
  await writeAndroidIcons();
  // The App Store rejects an icon with an alpha channel.
  await sharp(drawIcon(0.68, 0)).removeAlpha().toFile(IOS_ICON);
  writeSplashScreens();
}

void writeIcons();
