import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const LAYERS = ['background', 'foreground', 'monochrome'] as const;

/** Lengths are in the units of the source SVG. */
interface IconVariant {
  layers: (typeof LAYERS)[number][];
  margin?: number;
  cornerRadius?: number;
}

const SOURCE_SIZE = 1024;
const SOURCE_CONTENT = readFileSync('assets/icon/icon.svg', 'utf8').replace(/<\/?svg[^>]*>/g, '');
const IOS_ASSET_DIRECTORY = 'ios/Loomplan/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
/** Keeps the cables inside the 66 dp circle that no launcher mask crops. */
const ADAPTIVE_ICON_MARGIN = 288;
const LAUNCH_ICON_SIZE_PT = 112;
const PNG_COLOR_TYPE_RGB = 2;

const SQUARE_ICON: IconVariant = { layers: ['background', 'foreground'] };
const ROUNDED_ICON: IconVariant = { ...SQUARE_ICON, cornerRadius: 230 };
const CIRCULAR_ICON: IconVariant = { ...SQUARE_ICON, cornerRadius: SOURCE_SIZE / 2 };

function renderIcon({ layers, margin = 0, cornerRadius = 0 }: IconVariant, sizePx: number): Buffer {
  const size = SOURCE_SIZE + 2 * margin;
  const layerStyles = LAYERS.map(
    (layer) => `.${layer} { display: ${layers.includes(layer) ? 'inline' : 'none'} }`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <style>${layerStyles.join(' ')}</style>
    <clipPath id="outline"><rect width="${size}" height="${size}" rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#outline)"><g transform="translate(${margin} ${margin})">${SOURCE_CONTENT}</g></g>
  </svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

/** App Store Connect rejects a default icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

function writeImages(outputDirectory: string, imagesByName: Record<string, Buffer>): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, png] of Object.entries(imagesByName)) {
    writeFileSync(path.join(outputDirectory, `${name}.png`), png);
  }
}

function writeIosImages(): void {
  // Xcode derives every smaller size from these.
  writeImages(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`, {
    AppIcon: removeAlphaChannel(renderIcon(SQUARE_ICON, SOURCE_SIZE)),
    AppIconDark: renderIcon({ layers: ['foreground'] }, SOURCE_SIZE),
    AppIconTinted: renderIcon({ layers: ['monochrome'] }, SOURCE_SIZE),
  });
  writeImages(`${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset`, {
    'LaunchIcon@2x': renderIcon(ROUNDED_ICON, LAUNCH_ICON_SIZE_PT * 2),
    'LaunchIcon@3x': renderIcon(ROUNDED_ICON, LAUNCH_ICON_SIZE_PT * 3),
  });
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const adaptiveImages = LAYERS.map((layer) => [
      `ic_launcher_${layer}`,
      renderIcon({ layers: [layer], margin: ADAPTIVE_ICON_MARGIN }, ADAPTIVE_ICON_SIZE_DP * scale),
    ]);
    writeImages(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`, {
      ic_launcher: renderIcon(ROUNDED_ICON, LEGACY_ICON_SIZE_DP * scale),
      ic_launcher_round: renderIcon(CIRCULAR_ICON, LEGACY_ICON_SIZE_DP * scale),
      ...Object.fromEntries(adaptiveImages),
    });
    writeImages(`${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`, {
      launch_icon: renderIcon(ROUNDED_ICON, LAUNCH_ICON_SIZE_PT * scale),
    });
  }
}

writeIosImages();
writeAndroidImages();
