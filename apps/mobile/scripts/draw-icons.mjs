// Draws the launcher icons of both platforms from assets/logo.svg.
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const app = join(import.meta.dirname, '..');
const BLACK = '#000000';
const CLEAR = '#00000000';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

async function draw(path, { size, share, background }) {
  const logo = await sharp(join(app, 'assets/logo.svg'), { density: 1200 })
    .resize(Math.round(size * share))
    .toBuffer();
  const square = await sharp({
    create: { width: size, height: size, channels: 4, background },
  })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
  await mkdir(dirname(join(app, path)), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  await sharp(square)
    .flatten(background === BLACK)
    .toFile(join(app, path));
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = `android/app/src/main/res/mipmap-${density}`;
  await draw(`${folder}/ic_launcher.png`, {
    size: 48 * scale,
    share: 0.72,
    background: BLACK,
  });
  // A launcher crops an adaptive icon to as little as 66 of its 108 dp.
  await draw(`${folder}/ic_launcher_foreground.png`, {
    size: 108 * scale,
    share: 0.46,
    background: CLEAR,
  });
}

await draw('ios/Hadir/Images.xcassets/AppIcon.appiconset/icon.png', {
  size: 1024,
  share: 0.68,
  background: BLACK,
});
