// Draws every icon and launch image from assets/icon.svg.
import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const PAGE_COLOR = '#F8FAFC';
const LAUNCH_MARK_POINTS = 120;
const ANDROID = 'android/app/src/main';
const IOS = 'ios/Chicory/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const source = await readFile('assets/icon.svg', 'utf8');
const drawing = source.replace(/<\/?svg[^>]*>/g, '');

const flower = scale => `<g transform="scale(${scale})">${drawing}</g>`;
const square = `<rect x="-512" y="-512" width="1024" height="1024" fill="${PAGE_COLOR}"/>`;
const disc = `<circle r="480" fill="${PAGE_COLOR}"/>`;

// In one colour the two rings of petals would merge into a disc, so this keeps one.
const silhouette = scale => `
  <defs>${drawing}</defs>
  <filter id="white">
    <feFlood flood-color="white"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <mask id="outline">
    <use href="#front-petals" filter="url(#white)"/>
    <circle r="160" fill="black"/>
    <circle r="100" fill="white"/>
  </mask>
  <circle r="512" fill="white" mask="url(#outline)" transform="scale(${scale})"/>`;

function render(pixels, ...layers) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).resize(pixels);
}

function androidImages(density, scale) {
  const mipmap = `${ANDROID}/res/mipmap-${density}/ic_launcher`;
  const drawable = `${ANDROID}/res/drawable-${density}`;
  const draw = (points, ...layers) => render(points * scale, ...layers);
  return {
    [`${mipmap}.png`]: draw(48, disc, flower(0.78)),
    // A launcher may crop an adaptive icon to the middle 66 of its 108 points.
    [`${mipmap}_foreground.png`]: draw(108, flower(0.54)),
    [`${mipmap}_monochrome.png`]: draw(108, silhouette(0.48)),
    [`${drawable}/ic_notification.png`]: draw(24, silhouette(0.92)),
    [`${drawable}/launch_mark.png`]: draw(LAUNCH_MARK_POINTS, flower(1)),
  };
}

const storeIcon = pixels => render(pixels, square, flower(0.8));
const launchMark = scale => render(LAUNCH_MARK_POINTS * scale, flower(1));

const images = {
  'assets/mark.png': render(288, flower(1)),
  [`${ANDROID}/ic_launcher-playstore.png`]: storeIcon(512),
  // Xcode makes the smaller sizes. The App Store refuses an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: storeIcon(1024).removeAlpha(),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: launchMark(2),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: launchMark(3),
};
for (const [density, scale] of Object.entries(DENSITIES)) {
  Object.assign(images, androidImages(density, scale));
}

for (const [path, image] of Object.entries(images)) {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}
